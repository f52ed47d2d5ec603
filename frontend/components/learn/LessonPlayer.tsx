import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { LessonRead } from '../../api/generated';
import { spacing } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useProgressRecorder } from '../../hooks/learn/useLessonProgress';
import { useRenewableVideo } from '../../hooks/learn/useRenewableVideo';
import { useErrorMessage } from '../../hooks/shared/useErrorMessage';
import type { VideoPlayerHandle } from '../../services/videoPlayer';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

/** The player is square, like the bundled lessons, unless that would crowd out the transcript. */
const MAX_HEIGHT_SHARE = 0.58;

type Props = {
  lesson: LessonRead;
  playerRef: Ref<VideoPlayerHandle>;
  onPositionChange: (positionS: number) => void;
};

function LessonVideo({ lesson, playerRef, onPositionChange }: Props): ReactNode {
  const { t } = useTranslation(['learn', 'common']);
  const { VideoPlayer } = useServices();
  const getErrorMessage = useErrorMessage();
  const recorder = useProgressRecorder(lesson);
  const video = useRenewableVideo(lesson, () => recorder.getPosition());

  function handlePositionChange(positionS: number, isPlaying: boolean): void {
    recorder.recordPosition(positionS, isPlaying);
    onPositionChange(recorder.getPosition());
  }

  function handleError(): void {
    recorder.saveChanges();
    video.handleError();
  }

  if (video.source) {
    return (
      <VideoPlayer
        ref={playerRef}
        label={lesson.title}
        source={video.source}
        onPositionChange={handlePositionChange}
        onStop={() => recorder.saveChanges()}
        onStall={video.handleStall}
        onError={handleError}
      />
    );
  }
  return (
    <Column isFlexible gap="sm" style={styles.failure}>
      <Icon name="cloud-offline-outline" size={36} color="onPrimary" />
      <Text role="alert" variant="heading" color="onPrimary" align="center">
        {t('playbackFailed.title')}
      </Text>
      <Text color="onPrimaryMuted" align="center">
        {video.renewalError ? getErrorMessage(video.renewalError) : t('playbackFailed.message')}
      </Text>
      <Button
        isCompact
        icon="refresh"
        label={t('common:retry')}
        isLoading={video.isRenewing}
        onPress={video.renewSource}
      />
    </Column>
  );
}

/** Without children it reserves the player's space while the lesson loads. */
export function PlayerFrame({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  return (
    <View style={{ height: Math.min(width, height * MAX_HEIGHT_SHARE), backgroundColor: colors.backdrop }}>
      {children}
    </View>
  );
}

/** Opening another screen unmounts the video, which stops it and saves its progress. */
export function LessonPlayer(props: Props): ReactNode {
  const isFocused = useIsFocused();
  return <PlayerFrame>{isFocused && <LessonVideo {...props} />}</PlayerFrame>;
}

const styles = StyleSheet.create({
  failure: { alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
});
