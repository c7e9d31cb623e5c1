import { without } from 'es-toolkit';
import { addDays } from '../../../domain/common/calendar';
import {
  MAX_OPEN_REQUESTS,
  MAX_SLOTS,
  SESSION_TYPES,
} from '../../../domain/mentoring/model';
import {
  Chips,
  DateTimeField,
  EmptyState,
  LinkButton,
  Page,
  PillButton,
  showToast,
  Stack,
  SubmitButton,
  Text,
  TextField,
  TitleBar,
} from '../../components';
import {
  useBranch,
  useCallForm,
  useLeaveGuard,
  useOngoingRequests,
  useRequestId,
  useToday,
} from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';

export function NewRequestScreen({ navigation }: ScreenProps<'NewRequest'>) {
  const { t } = useWords();
  const { requested, offline } = useOngoingRequests();
  const { openTime, closeTime } = useBranch();
  const blank = { date: addDays(useToday(), 1), time: '' };
  const form = useCallForm(
    'requestSession',
    {
      type: 'mentoring',
      subject: '',
      slots: [blank],
      note: '',
      requestId: useRequestId(),
    },
    () => {
      showToast(t('mentoring.sent'));
      navigation.goBack();
    },
  );
  useLeaveGuard(form);
  const slots = form.field('slots');
  const isFull =
    !form.busy && !form.saved && requested.length >= MAX_OPEN_REQUESTS;
  return (
    <Page
      header={<TitleBar title={t('mentoring.new')} />}
      banner={offline ? t('mentoring.offline') : null}
      footer={
        <SubmitButton
          form={form}
          label={t('mentoring.send')}
          disabled={isFull || offline}
        />
      }
    >
      {isFull ? (
        <EmptyState
          icon="graduation-cap"
          tone="warning"
          title={t('mentoring.full')}
          hint={t('errors.tooManyRequests')}
        />
      ) : (
        <>
          <Chips
            {...form.field('type')}
            label={t('mentoring.type')}
            options={SESSION_TYPES.map(value => ({
              value,
              label: t(`mentoring.types.${value}`),
            }))}
          />
          <TextField
            {...form.field('subject')}
            label={t('mentoring.subject')}
            placeholder={t('mentoring.subjectExample')}
          />
          <Text size="small" tone="muted">
            {t('mentoring.slotsHint', { openTime, closeTime })}
          </Text>
          {slots.value.map((slot, index) => (
            <Stack key={index} gap="sm">
              <DateTimeField
                {...form.field(`slots.${index}.date`)}
                mode="date"
                label={t('mentoring.slotDate', { number: index + 1 })}
              />
              <DateTimeField
                {...form.field(`slots.${index}.time`)}
                mode="time"
                label={t('mentoring.slotTime', { number: index + 1 })}
              />
              {index > 0 && (
                <LinkButton
                  tone="danger"
                  label={t('mentoring.removeSlot', { number: index + 1 })}
                  onPress={() => slots.onChange(without(slots.value, slot))}
                />
              )}
            </Stack>
          ))}
          {slots.value.length < MAX_SLOTS && (
            <PillButton
              kind="outlined"
              icon="plus"
              label={t('mentoring.addSlot')}
              onPress={() => slots.onChange([...slots.value, blank])}
            />
          )}
          <TextField
            {...form.field('note')}
            kind="paragraph"
            label={t('mentoring.note')}
          />
        </>
      )}
    </Page>
  );
}
