import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { TextField } from '@/components/form/TextField';
import type { Evidence } from '@/core/models/Evidence';
import { useCopy } from '@/hooks/actions/useCopy';
import { space } from '@/theme/scales';

import type { EvidenceEditor } from '../hooks/useEvidenceEditor';

import { OcrStatus } from './OcrStatus';
import { RetryOcrButton } from './RetryOcrButton';

interface Props {
  item: Evidence;
  form: EvidenceEditor['form'];
}

export function RecognizedText({ item, form }: Props): ReactNode {
  const copy = useCopy();
  const hasText = Boolean(item.ocrText);

  return (
    <View style={styles.text}>
      <TextField
        control={form.control}
        name="ocrText"
        label="Text in the image"
        hint={item.ocrCorrected ? 'Corrected by you. Reports say so.' : undefined}
        lines={hasText ? 13 : 3}
        autoCorrect={false}
      />
      <ButtonRow>
        <OcrStatus item={item} />
        <RetryOcrButton item={item} />
        {hasText && (
          <Button
            look="text"
            icon="content-copy"
            label="Copy text"
            onPress={() => copy(form.getValues('ocrText'))}
          />
        )}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { gap: space.xs },
});
