import {
  DateTimeField,
  FactRow,
  Notice,
  Page,
  PillButton,
  Sheet,
  showToast,
  SubmitButton,
  Text,
  TextField,
  TitleBar,
} from '../../components';
import { useBranch, useLeaveGuard, useSettingsForm } from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';
import { dotted } from '../../utils';
import { ClosedDaysFields } from './ClosedDaysFields';

export function BranchSettingsScreen({
  navigation,
}: ScreenProps<'BranchSettings'>) {
  const { t, date, dateAndTime } = useWords();
  const { timezone, currency } = useBranch();
  const { pending, ...form } = useSettingsForm(() => {
    showToast(t('common.saved'));
    navigation.goBack();
  });
  useLeaveGuard(form);
  return (
    <Page
      header={<TitleBar title={t('branch.settings')} />}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <TextField
        {...form.field('name')}
        label={t('members.name')}
        hint={dotted(timezone, currency)}
      />
      {(['openTime', 'lateAfter', 'closeTime'] as const).map(name => (
        <DateTimeField
          key={name}
          {...form.field(name)}
          mode="time"
          label={t(`branch.${name}`)}
        />
      ))}
      <Notice text={t('branch.fromTomorrow')} />
      <ClosedDaysFields
        weekdays={form.field('closedWeekdays')}
        dates={form.field('closedDates')}
      />
      {pending && (
        <Sheet
          title={t('branch.lossesTitle')}
          onClose={() => pending.answer(false)}
        >
          <Text tone="muted">{t('branch.lossesBody')}</Text>
          {pending.losses.meals.map(meal => (
            <FactRow
              key={meal.date}
              label={dotted(
                t('kitchen.items'),
                t('meals.count', { count: meal.orders }),
              )}
              value={date(meal.date)}
            />
          ))}
          {pending.losses.sessions.map(
            ({ at, studentName, subject }, index) => (
              <FactRow
                key={index}
                label={dotted(studentName, subject)}
                value={dateAndTime(at, timezone)}
              />
            ),
          )}
          <PillButton
            kind="danger"
            label={t('branch.saveAnyway')}
            onPress={() => pending.answer(true)}
          />
        </Sheet>
      )}
    </Page>
  );
}
