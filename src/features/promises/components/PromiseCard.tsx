import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Row } from '@/components/rows/Row';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { formatNearDay, formatShortDay } from '@/core/logic/dates/formatDate';
import { STANDING_LABELS, standingOf, type PromiseStanding } from '@/core/logic/promises/standing';
import { joinFacts } from '@/core/logic/text/wording';
import { CHANNEL_LABELS, type SupportPromise } from '@/core/models/SupportPromise';
import { setPromiseState } from '@/core/operations/promises/setPromiseState';
import { useAction } from '@/hooks/actions/useAction';
import { useFeedback } from '@/hooks/actions/useFeedback';
import { useNow, useServices } from '@/hooks/useRuntime';
import { routes } from '@/navigation/routes';
import type { Hue } from '@/theme/palette';
import { space } from '@/theme/scales';
import { usePalette } from '@/theme/usePalette';

const HUES: Record<PromiseStanding, Hue> = {
  pending: 'blue',
  overdue: 'red',
  kept: 'teal',
  broken: 'red',
};

export function PromiseCard({ promise }: { promise: SupportPromise }): ReactNode {
  const { id, caseId, promiser, content, promisedOn, dueOn, channel, state } = promise;
  const services = useServices();
  const borderColor = usePalette().divider;
  const { succeed } = useFeedback();
  const now = useNow();
  const standing = standingOf(promise, now);

  const mark = useAction('The promise could not be changed.', async (next: typeof state) => {
    await setPromiseState(services, id, next);
    succeed();
  });

  const who = joinFacts(promiser, CHANNEL_LABELS[channel]);
  const when = joinFacts(
    `Promised ${formatShortDay(promisedOn, now)}`,
    dueOn && `Due ${formatNearDay(dueOn, now)}`,
  );
  return (
    <Card isFlush>
      <Row
        isStrong
        title={content}
        detail={`${who}\n${when}`}
        leading={<IconTile icon="handshake-outline" hue="violet" />}
        onPress={() => router.navigate(routes.promise(caseId, id))}
      />
      <View style={[styles.footer, { borderColor }]}>
        <View style={styles.standing}>
          <Pill label={STANDING_LABELS[standing]} hue={HUES[standing]} />
        </View>
        {state === 'pending' ? (
          <View style={styles.verdicts}>
            <Button
              look="text"
              icon="check"
              label="Kept"
              fullLabel={`Mark kept: ${content}`}
              onPress={() => mark.run('kept')}
            />
            <Button
              look="text"
              icon="close"
              ink="red"
              label="Broken"
              fullLabel={`Mark broken: ${content}`}
              onPress={() => mark.run('broken')}
            />
          </View>
        ) : (
          <Button
            look="text"
            ink="muted"
            label="Reopen"
            fullLabel={`Reopen: ${content}`}
            onPress={() => mark.run('pending')}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingStart: space.md,
    paddingEnd: space.xs,
    borderTopWidth: 1,
  },
  verdicts: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
  standing: { flexGrow: 1, alignItems: 'flex-start', paddingVertical: space.sm },
});
