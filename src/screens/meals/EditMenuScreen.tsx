import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { isClosedOn } from '../../../domain/branch/hours';
import {
  addDays,
  datesIn,
  type IsoDate,
} from '../../../domain/common/calendar';
import type { MealMenu } from '../../../domain/meals/model';
import {
  DateTimeField,
  Found,
  LinkButton,
  Page,
  showToast,
  SubmitButton,
  TextField,
  TitleBar,
} from '../../components';
import {
  useBranch,
  useLatestMenu,
  useLeaveGuard,
  useMenuForm,
  useOnceLive,
} from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';

function MenuForm({
  date: day,
  model,
  onNext,
}: {
  date: IsoDate;
  model?: MealMenu;
  onNext(): void;
}) {
  const { t, date } = useWords();
  const navigation = useNavigation();
  const { currency } = useBranch();
  const goOn = useRef(true);
  const form = useMenuForm(day, model, () => {
    showToast(t('kitchen.saved', { date: date(day) }));
    return goOn.current ? onNext() : navigation.goBack();
  });
  useLeaveGuard(form);
  const submit = (next: boolean) => () => {
    goOn.current = next;
    form.submit();
  };
  return (
    <Page
      header={
        <TitleBar
          title={date(day)}
          action={
            <LinkButton label={t('common.save')} onPress={submit(false)} />
          }
        />
      }
      footer={
        <SubmitButton
          form={{ ...form, submit: submit(true) }}
          label={t('kitchen.saveAndNext')}
        />
      }
    >
      <TextField
        {...form.field('items')}
        kind="paragraph"
        label={t('kitchen.items')}
        hint={t('kitchen.itemsHint')}
      />
      <TextField
        {...form.field('price')}
        kind="amount"
        label={t('kitchen.price', { currency })}
        hint={model?.date === day ? t('kitchen.priceHint') : undefined}
      />
      <DateTimeField
        {...form.field('deadlineDate')}
        mode="date"
        label={t('kitchen.deadlineDate')}
      />
      <DateTimeField
        {...form.field('deadlineTime')}
        mode="time"
        label={t('kitchen.deadlineTime')}
      />
    </Page>
  );
}

export function EditMenuScreen({
  navigation,
  route: {
    params: { date },
  },
}: ScreenProps<'EditMenu'>) {
  const branch = useBranch();
  const latest = useLatestMenu(date);
  const next = datesIn({ from: addDays(date, 1), to: addDays(date, 31) }).find(
    day => !isClosedOn(branch, day),
  );
  return (
    <Found source={useOnceLive(latest, date)}>
      {([model]) => (
        <MenuForm
          key={date}
          date={date}
          model={model}
          onNext={() =>
            next ? navigation.setParams({ date: next }) : navigation.goBack()
          }
        />
      )}
    </Found>
  );
}
