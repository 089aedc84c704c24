import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Highlight } from '@/components/ui/Highlight';
import { Text } from '@/components/ui/Text';
import { findEvidenceMatch } from '@/core/operations/cases/findEvidenceMatch';
import { useQuery } from '@/hooks/useQuery';
import { corner, space } from '@/theme/scales';
import { usePalette } from '@/theme/usePalette';

export function EvidenceMatchLine({ caseId, query }: { caseId: string; query: string }): ReactNode {
  const backgroundColor = usePalette().inset;
  const match = useQuery(findEvidenceMatch, caseId, query);
  if (!match) return null;

  return (
    <View style={[styles.match, { backgroundColor }]}>
      <Text variant="smallStrong" numberOfLines={1}>
        Found in {match.title}
      </Text>
      <Text variant="small" ink="muted">
        {match.excerpt.map(({ text, isMatch }, index) => (
          <Fragment key={index}>{isMatch ? <Highlight>{text}</Highlight> : text} </Fragment>
        ))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  match: { padding: space.inner, borderRadius: corner.field },
});
