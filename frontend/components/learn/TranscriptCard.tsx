import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { formatVideoTime, parseTranscript } from '../../domain/transcript';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = {
  transcript: string;
  /** Absent while the lesson has no video to follow. */
  playback?: { positionS: number; playFrom: (positionS: number) => void };
};

export function TranscriptCard({ transcript, playback }: Props): ReactNode {
  const { t } = useTranslation('learn');
  const styles = useStyles();
  const paragraphs = parseTranscript(transcript);
  const current =
    playback && paragraphs.findLast(({ startS }) => startS !== null && startS <= playback.positionS);
  if (paragraphs.length === 0) return null;

  return (
    <Card isList title={t('transcript')}>
      {paragraphs.map((paragraph, index) => {
        const { startS, heading, text } = paragraph;
        const content = (
          <Row gap="sm" style={[styles.paragraph, paragraph === current && styles.current]}>
            {startS !== null && (
              <Text variant="label" color="link" style={styles.time}>
                {formatVideoTime(startS)}
              </Text>
            )}
            <Column isFlexible>
              {heading !== null && <Text variant="strong">{heading}</Text>}
              <Text color="onTrack">{text}</Text>
            </Column>
          </Row>
        );
        if (!playback || startS === null) return <View key={index}>{content}</View>;
        return (
          <Touchable
            key={index}
            accessibilityHint={t('playFromHere')}
            onPress={() => playback.playFrom(startS)}
          >
            {content}
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  paragraph: {
    alignItems: 'flex-start',
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.field,
  },
  current: { backgroundColor: colors.softTint },
  time: { minWidth: 34, marginTop: 2 },
}));
