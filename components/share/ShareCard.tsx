import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { OutlineDrawing } from '@/components/sketch/OutlineDrawing';
import { VerticalDrawing } from '@/components/sketch/VerticalDrawing';
import type { AppTextProps } from '@/components/ui/AppText';
import { AppText } from '@/components/ui/AppText';
import { SizedView } from '@/components/ui/SizedView';
import { palette, printDrawingColors, space } from '@/constants/theme';
import { APP_NAME } from '@/constants/wording';
import { useFormatter } from '@/hooks/app/useFormatter';
import type { OpenMeasurement } from '@/hooks/result/useOpenMeasurement';
import { useSketchLayout } from '@/hooks/result/useSketchLayout';
import type { Size } from '@/types/geometry';
import type { Outline } from '@/types/outline';
import { createReport } from '@/utils/describe/report';

/** The recipient sees the same image whatever text size the sender uses. */
function PrintText(props: AppTextProps): ReactNode {
  return <AppText variant="footnote" color="ink" allowFontScaling={false} {...props} />;
}

function PlanDrawing({ outline, size }: { outline: Outline; size: Size }): ReactNode {
  return <OutlineDrawing layout={useSketchLayout(outline, size)} colors={printDrawingColors} />;
}

interface ShareCardProps extends OpenMeasurement {
  ref: Ref<View>;
}

export function ShareCard({ measurement, points, openWalk, ref }: ShareCardProps): ReactNode {
  const report = createReport(measurement, openWalk?.outline ?? null, useFormatter());
  return (
    <View ref={ref} testID="share-card" collapsable={false} style={styles.card}>
      <View>
        <PrintText variant="title">{report.title}</PrintText>
        <PrintText color="mutedInk">
          {report.subtitle} · {APP_NAME}
        </PrintText>
      </View>
      {openWalk && (
        <SizedView style={styles.picture}>
          {(size) => <PlanDrawing outline={openWalk.outline} size={size} />}
        </SizedView>
      )}
      {points && !measurement.walk && (
        <SizedView style={styles.picture}>
          {(size) => (
            <VerticalDrawing
              measurement={measurement}
              points={points}
              size={size}
              colors={printDrawingColors}
            />
          )}
        </SizedView>
      )}
      <View style={[styles.section, styles.figures]}>
        {[report.mainFigure, ...report.otherFigures].map(({ label, value }) => (
          <View key={label}>
            <PrintText color="mutedInk">{label}</PrintText>
            <PrintText variant="label">{value}</PrintText>
          </View>
        ))}
      </View>
      {report.sides !== null && <PrintText>{report.sides}</PrintText>}
      {report.quantities.length > 0 && (
        <PrintText variant="caption">{report.quantities.join('\n')}</PrintText>
      )}
      <View style={styles.section}>
        {report.details.map((line) => (
          <PrintText key={line} color="mutedInk">
            {line}
          </PrintText>
        ))}
      </View>
      <PrintText color="cautionInk" style={styles.notice}>
        {report.notice}
      </PrintText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.small, padding: space.regular, backgroundColor: palette.paper },
  picture: { height: 260, marginHorizontal: -space.regular },
  section: {
    gap: space.tiny,
    paddingTop: space.small,
    borderTopWidth: 1,
    borderTopColor: palette.muted,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.large, rowGap: space.small },
  notice: { fontWeight: '600' },
});
