import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { DeleteButton } from '@/components/controls/DeleteButton';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/rows/Row';
import { Icon } from '@/components/ui/Icon';
import { Meter } from '@/components/ui/Meter';
import { paymentDate } from '@/core/logic/cases/caseDates';
import { formatDay } from '@/core/logic/dates/formatDate';
import { LINE_LABELS } from '@/core/logic/money/statement';
import { joinFacts } from '@/core/logic/text/wording';
import { MONEY_ENTRY_LABELS, type MoneyEntry } from '@/core/models/MoneyEntry';
import { deleteMoneyEntry } from '@/core/operations/nextSteps/deleteMoneyEntry';
import { useCurrentCase } from '@/hooks/useCurrentCase';
import { useMoney } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useRuntime';
import { routes } from '@/navigation/routes';
import { space } from '@/theme/scales';

function EntryRow({ entry, amount }: { entry: MoneyEntry; amount: string }): ReactNode {
  const services = useServices();
  return (
    <Row
      title={amount}
      detail={joinFacts(MONEY_ENTRY_LABELS[entry.kind], formatDay(entry.date))}
      leading={
        entry.kind === 'refund' ? (
          <Icon name="cash-refund" ink="teal" />
        ) : (
          <Icon name="credit-card-outline" ink="red" />
        )
      }
      actions={
        <DeleteButton
          thing={entry.kind}
          consequence={`${amount} is taken out of the case’s sums and its timeline.`}
          remove={() => deleteMoneyEntry(services, entry)}
        />
      }
    />
  );
}

export function MoneyLedger(): ReactNode {
  const { claim, entries, balance } = useCurrentCase();
  const money = useMoney(claim.currency);
  const { chargedMinor = 0, refundedMinor = 0 } = balance ?? {};
  const paidOn = paymentDate(claim);
  const hasCharges = chargedMinor > 0;

  return (
    <Section title="Money">
      <Row
        title={
          hasCharges
            ? `${money(refundedMinor)} of ${money(chargedMinor)} back`
            : 'Nothing charged yet'
        }
        actions={
          <Button
            look="text"
            label="Add"
            fullLabel="Add a charge or refund"
            onPress={() => router.navigate(routes.money(claim.id))}
          />
        }
      />
      {hasCharges && (
        <View style={styles.meter}>
          <Meter label="Money back" fraction={refundedMinor / chargedMinor} />
        </View>
      )}
      {entries.length > 0 && claim.amountMinor !== null && (
        <Row
          title={money(claim.amountMinor)}
          detail={joinFacts(LINE_LABELS.original, paidOn && formatDay(paidOn))}
          leading={<Icon name="credit-card-outline" ink="red" />}
        />
      )}
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} amount={money(entry.amountMinor)} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  meter: { padding: space.md, paddingTop: 0 },
});
