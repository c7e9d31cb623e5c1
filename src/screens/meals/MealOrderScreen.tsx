import { Found, Page, TitleBar } from '../../components';
import { useOfflineBanner, useOrder } from '../../hooks';
import { useWords } from '../../i18n';
import type { ScreenProps } from '../../types';
import { OrderLines } from './OrderLines';
import { OrderOutcome } from './OrderOutcome';
import { OrderReceipt } from './OrderReceipt';

export function MealOrderScreen({ route }: ScreenProps<'MealOrder'>) {
  const { t } = useWords();
  const source = useOrder(route.params.id);
  const banner = useOfflineBanner(source);
  return (
    <Found source={source}>
      {order => (
        <Page header={<TitleBar title={t('meals.order')} />} banner={banner}>
          <OrderOutcome order={order} />
          <OrderReceipt order={order} />
          <OrderLines order={order} />
        </Page>
      )}
    </Found>
  );
}
