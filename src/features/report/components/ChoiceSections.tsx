import type { ReactNode } from 'react';

import { Section } from '@/components/layout/Section';
import { CheckRow } from '@/components/rows/CheckRow';
import { RadioRow } from '@/components/rows/RadioRow';
import { Row } from '@/components/rows/Row';
import type { ReportChoices } from '@/core/logic/report/choices';
import { evidenceTitle, type Evidence } from '@/core/models/Evidence';
import { TEMPLATE_NAMES, type Message } from '@/core/models/Message';
import { evidenceFacts } from '@/features/evidence/evidenceFacts';
import { messageFacts } from '@/features/messages/messageFacts';
import { useNow } from '@/hooks/useRuntime';

interface Props {
  choices: ReportChoices;
  onChange(changes: Partial<ReportChoices>): void;
}

const CONTENTS = [
  { key: 'images', title: 'Images', detail: 'The ticked photos and screenshots, printed large' },
  {
    key: 'ocrText',
    title: 'Text read from images',
    detail: 'So that it can be searched and copied',
  },
  { key: 'timelineNotes', title: 'Timeline notes', detail: 'What you added to the timeline' },
  {
    key: 'sentLetters',
    title: 'Dates of letters sent',
    detail: 'Shows that you tried to settle it',
  },
  { key: 'caseNotes', title: 'The case’s notes', detail: 'Private unless you tick this' },
] as const;

interface ExhibitProps {
  evidence: readonly Evidence[];
  ticked: readonly string[];
  onTick(evidenceId: string, isOn: boolean): void;
}

export function ExhibitChoices({ evidence, ticked, onTick }: ExhibitProps): ReactNode {
  const now = useNow();
  return (
    <Section title={`Exhibits: ${ticked.length} of ${evidence.length}`}>
      {evidence.length === 0 && <Row ink="muted" title="This case has no evidence yet." />}
      {evidence.map((item) => (
        <CheckRow
          key={item.id}
          title={evidenceTitle(item)}
          detail={evidenceFacts(item, now)}
          isOn={ticked.includes(item.id)}
          onChange={(isOn) => onTick(item.id, isOn)}
        />
      ))}
    </Section>
  );
}

export function ContentChoices({ choices, onChange }: Props): ReactNode {
  return (
    <Section title="Include">
      {CONTENTS.map(({ key, title, detail }) => (
        <CheckRow
          key={key}
          title={title}
          detail={detail}
          isOn={choices[key]}
          onChange={(isOn) => onChange({ [key]: isOn })}
        />
      ))}
    </Section>
  );
}

export function MessageChoice({
  messages,
  choices,
  onChange,
}: Props & { messages: readonly Message[] }): ReactNode {
  const now = useNow();
  if (messages.length === 0) return null;

  return (
    <Section title="Message">
      {messages.toReversed().map((message) => (
        <RadioRow
          key={message.id}
          title={TEMPLATE_NAMES[message.templateId]}
          detail={messageFacts(message, now)}
          isOn={choices.messageId === message.id}
          onPress={() => onChange({ messageId: message.id })}
        />
      ))}
      <RadioRow
        title="No message"
        isOn={choices.messageId === null}
        onPress={() => onChange({ messageId: null })}
      />
    </Section>
  );
}
