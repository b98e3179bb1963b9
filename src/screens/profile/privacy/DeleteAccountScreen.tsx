import {
  type DeletionPlan,
  ERASED_WITH_ACCOUNT,
  KEPT_BY_CLINIC,
  WHY_RECORDS_ARE_KEPT,
} from '@andante/contract/deletion';
import Archive from 'lucide-react-native/icons/archive';
import Eraser from 'lucide-react-native/icons/eraser';
import Pill from 'lucide-react-native/icons/pill';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Header } from '../../../components/Header';
import { Intro } from '../../../components/Intro';
import { Note } from '../../../components/Note';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useCatalog } from '../../../network/catalog';
import { useDeleteAccount, useDeletionPlan } from '../../../network/privacy';
import { countOf, formatPrice } from '../../../utils/words';
import { AmountLine } from '../../common/booking/AmountLine';
import { CancelledVisits } from './CancelledVisits';
import { DataCopyRow } from './DataCopyRow';
import { FactsCard } from './FactsCard';

const LastQuestion = ({
  plan,
  onClose,
}: {
  plan: DeletionPlan;
  onClose(): void;
}) => {
  const { refundedCents, forfeitedCents } = plan;
  const deletion = useDeleteAccount();

  return (
    <ConfirmSheet
      title="Delete your account?"
      message="This can’t be undone. You can join again with the same email, and you’d start from nothing."
      keepTitle="Keep my account"
      confirmTitle={
        forfeitedCents > 0
          ? `Delete and give up ${formatPrice(forfeitedCents)}`
          : 'Delete for good'
      }
      busy={deletion.isPending}
      error={deletion.error}
      onClose={onClose}
      onConfirm={() => deletion.mutate({ forfeitedCents })}
    >
      {forfeitedCents > 0 && (
        <AmountLine title="Not refunded" cents={forfeitedCents} />
      )}
      {plan.visits.length > 0 && (
        <AmountLine title="Refund" cents={refundedCents} isTotal />
      )}
    </ConfirmSheet>
  );
};

export const DeleteAccountScreen = () => {
  const query = useDeletionPlan();
  const isBilled = useCatalog().data?.billing === 'clinic';
  const [isAsking, setIsAsking] = useState(false);

  return (
    <Screen
      header={<Header title="Delete account" />}
      queries={[query]}
      footer={
        query.data && (
          <Button
            title="Delete my account"
            variant="danger"
            onPress={() => setIsAsking(true)}
          />
        )
      }
    >
      <QueryState query={query}>
        {plan => (
          <>
            <Intro
              title="Before you go"
              message="Here’s what deleting does. Nothing changes until you confirm."
            />
            <CancelledVisits plan={plan} />
            {plan.openRefills > 0 && (
              <Note icon={Pill} tint="accent">
                {countOf(plan.openRefills, 'open refill request')} won’t be
                answered.
              </Note>
            )}
            {isBilled && (
              <Note icon={ReceiptText} tint="neutral">
                Anything left on your clinic bill is still owed.
              </Note>
            )}
            <FactsCard
              title="What is erased"
              icon={Eraser}
              tint="danger"
              facts={ERASED_WITH_ACCOUNT}
            />
            <FactsCard
              title="What the clinic keeps"
              icon={Archive}
              facts={KEPT_BY_CLINIC}
            >
              <Text color="muted">{WHY_RECORDS_ARE_KEPT}</Text>
            </FactsCard>
            <ListCard>
              <DataCopyRow subtitle="Later, you’d have to call the clinic" />
            </ListCard>
            {isAsking && (
              <LastQuestion plan={plan} onClose={() => setIsAsking(false)} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
};
