import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { choicesOf } from '@/components/controls/choices';
import { DeleteButton } from '@/components/controls/DeleteButton';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DayField } from '@/components/form/DayField';
import { FieldPair } from '@/components/form/FieldPair';
import { TextField } from '@/components/form/TextField';
import { GoneScreen } from '@/components/layout/GoneScreen';
import { Screen } from '@/components/layout/Screen';
import { HashCard } from '@/components/ui/HashCard';
import { formatMoment } from '@/core/logic/dates/formatDate';
import {
  EVIDENCE_KIND_LABELS,
  evidenceTitle,
  isImage,
  kindsOpenTo,
  type Evidence,
} from '@/core/models/Evidence';
import { deleteEvidence } from '@/core/operations/evidence/deleteEvidence';
import { findEvidence } from '@/core/operations/evidence/readEvidence';
import { useQuery } from '@/hooks/useQuery';
import { useNow, useServices } from '@/hooks/useRuntime';

import { EvidencePreview } from '../components/EvidencePreview';
import { FoundDetails } from '../components/FoundDetails';
import { RecognizedText } from '../components/RecognizedText';
import { ShareEvidenceButton } from '../components/ShareEvidenceButton';
import { useEvidenceEditor } from '../hooks/useEvidenceEditor';

function EvidenceDetail({ item }: { item: Evidence }): ReactNode {
  const services = useServices();
  const now = useNow();
  const { form, save, leave } = useEvidenceEditor(item);
  const { control } = form;

  const actions = (
    <>
      <ShareEvidenceButton item={item} />
      <DeleteButton
        thing="evidence"
        consequence="It is removed from the case and from future reports. This cannot be undone."
        leave={leave}
        remove={() => deleteEvidence(services, item)}
      />
    </>
  );
  const footer = form.formState.isDirty && (
    <Button label="Save" onPress={save.run} isBusy={save.isBusy} />
  );

  return (
    <Screen title={evidenceTitle(item)} actions={actions} footer={footer}>
      <EvidencePreview item={item} />
      <FoundDetails item={item} />
      <TextField control={control} name="caption" label="Caption" placeholder="What it shows" />
      <FieldPair>
        <ChoiceField
          control={control}
          name="kind"
          label="Kind"
          choices={choicesOf(kindsOpenTo(item), EVIDENCE_KIND_LABELS)}
        />
        <DayField control={control} name="date" label="Date" />
      </FieldPair>
      {isImage(item) && <RecognizedText item={item} form={form} />}
      <HashCard
        title="SHA-256 of the original"
        sha256={item.sha256}
        note={`Added ${formatMoment(item.capturedAt, now)}. The original is never altered.`}
      />
    </Screen>
  );
}

export function EvidenceScreen(): ReactNode {
  const { evidenceId = '' } = useLocalSearchParams<{ evidenceId?: string }>();
  const item = useQuery(findEvidence, evidenceId);
  if (item === null) return <GoneScreen thing="evidence" />;
  return item && <EvidenceDetail key={item.id} item={item} />;
}
