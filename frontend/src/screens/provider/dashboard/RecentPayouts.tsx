import { Divider } from 'react-native-paper';

import { usePayoutsQuery } from '../../../queries/earnings';
import { listPageItems } from '../../../queries/pagination';
import PayoutRow from '../earnings/PayoutRow';

export default function RecentPayouts() {
  const payouts = listPageItems(usePayoutsQuery().data).slice(0, 2);

  return (
    <>
      {payouts.length > 0 && <Divider />}
      {payouts.map((payout) => (
        <PayoutRow key={payout.id} payout={payout} />
      ))}
    </>
  );
}
