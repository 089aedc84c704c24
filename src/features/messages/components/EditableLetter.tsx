import { useState, type ReactNode } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Input } from '@/components/controls/Input';
import { Tappable } from '@/components/controls/Tappable';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { describeGaps, gapsIn } from '@/core/logic/letters/gaps';
import { corner, space, textStyles } from '@/theme/scales';
import { usePalette } from '@/theme/usePalette';

import { LetterText } from './LetterText';

interface Props {
  body: string;
  onChange(body: string): void;
}

/** The letter with its gaps highlighted. A tap turns it into a text field until the user leaves it. */
export function EditableLetter({ body, onChange }: Props): ReactNode {
  const palette = usePalette();
  const [isEditing, setEditing] = useState(false);
  const [minHeight, setMinHeight] = useState(0);
  // Held only until the user moves on, or the field would keep pulling the cursor back to it.
  const [selection, setSelection] = useState<TextInputProps['selection']>();
  const gaps = describeGaps(body);

  const fillIn = (): void => {
    const [gap] = gapsIn(body);
    if (gap) setSelection({ start: gap.start, end: gap.start + gap.text.length });
    setEditing(true);
  };
  const type = (text: string): void => {
    setSelection(undefined);
    onChange(text);
  };

  return (
    <>
      {gaps ? (
        <Banner icon="alert-outline" hue="amber" text={gaps}>
          <Button look="text" ink="amber" label="Fill in" onPress={fillIn} />
        </Banner>
      ) : (
        <Text variant="small" ink="muted">
          Read it through, and tap it to change anything.
        </Text>
      )}
      {isEditing ? (
        <Input
          aria-label="Message text"
          multiline
          autoFocus
          scrollEnabled={false}
          value={body}
          selection={selection}
          onChangeText={type}
          onSelectionChange={() => setSelection(undefined)}
          onBlur={() => setEditing(false)}
          style={[
            styles.page,
            styles.input,
            {
              minHeight,
              backgroundColor: palette.card,
              outlineColor: palette.accent,
            },
          ]}
        />
      ) : (
        <Tappable
          accessibilityHint="Edits the message"
          onPress={() => setEditing(true)}
          onLayout={(event) => setMinHeight(event.nativeEvent.layout.height)}
          style={[styles.page, { backgroundColor: palette.card }]}
        >
          <LetterText body={body} />
        </Tappable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'flex-start', padding: space.md, borderRadius: corner.card },
  input: {
    lineHeight: textStyles.body.lineHeight,
    paddingTop: space.md,
    textAlignVertical: 'top',
    outlineWidth: 2,
  },
});
