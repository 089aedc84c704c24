import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Screen } from '@/components/layout/Screen';
import { Row } from '@/components/rows/Row';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { HashCard } from '@/components/ui/HashCard';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { MEGABYTE } from '@/core/logic/text/wording';
import type { ExportedReport } from '@/core/operations/report/exportReport';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { goBack } from '@/navigation/routes';
import { space } from '@/theme/scales';

import { useReportActions } from '../hooks/useReportActions';
import { reportFacts } from '../reportFacts';

const HEADLINE = 'Your report is ready';
const BANK_LIMIT_BYTES = 5 * MEGABYTE;
const TOO_LARGE = 'Most banks take 5 MB at most. Try “Smaller file”, or tick fewer exhibits.';

export function ReportReady({ report, warnings }: ExportedReport): ReactNode {
  const { open, share } = useReportActions(report);
  useAnnouncement(HEADLINE);
  const notes = report.sizeBytes > BANK_LIMIT_BYTES ? [...warnings, TOO_LARGE] : warnings;
  const footer = (
    <>
      <Button look="outlined" label="Done" onPress={goBack} />
      <Button look="outlined" label="Open" onPress={open} />
      <Button label="Share" onPress={share} />
    </>
  );

  return (
    <Screen title="Report" exit="close" footer={footer}>
      <View style={styles.hero}>
        <IconTile icon="file-check-outline" hue="teal" size={72} />
        <Text variant="title" role="heading" style={styles.headline}>
          {HEADLINE}
        </Text>
      </View>
      <Card isFlush>
        <Row
          isStrong
          title={report.fileName}
          detail={reportFacts(report)}
          leading={<IconTile icon="file-pdf-box" hue="red" />}
        />
      </Card>
      {notes.map((note) => (
        <Banner key={note} icon="alert-outline" hue="amber" text={note} />
      ))}
      <HashCard
        title="SHA-256 of this file"
        sha256={report.sha256}
        note="It changes if anyone alters the file."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.md, marginTop: space.lg, marginBottom: space.sm },
  headline: { textAlign: 'center' },
});
