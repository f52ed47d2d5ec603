import { useIsFocused, useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RecipeSummary } from '../../api/generated';
import { foodThumbnails } from '../../constants/foodThumbnails';
import { MIN_TOUCH_SIZE, radii, shadows, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { Screen } from '../shared/Screen';
import { ServerImage } from '../shared/ServerImage';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export const COVER_BUTTON_SIZE = 40;
const COVER_HEIGHT_RATIO = 0.9;
/** Centres the dish in the part of the picture that the content does not overlap. */
const COVER_POSITION = { top: '75%', left: '50%' };

type Props = PropsWithChildren<{ recipe: RecipeSummary; actions?: ReactNode; footer?: ReactNode }>;

/** A Screen that starts with a recipe's picture. Its bar becomes opaque when the picture has scrolled away. */
export function RecipeCoverScreen({ recipe, actions, footer, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const coverHeight = useWindowDimensions().width * COVER_HEIGHT_RATIO + insets.top;
  const [isCoverHidden, setIsCoverHidden] = useState(false);
  const hidingOffset = coverHeight - radii.card - insets.top - MIN_TOUCH_SIZE;

  return (
    <Screen isPlain isScrollable={false} footer={footer}>
      {isFocused && !isCoverHidden && <StatusBar style="dark" />}
      <Row
        gap="xs"
        style={[styles.bar, isCoverHidden && styles.opaqueBar, { paddingTop: insets.top + spacing.sm }]}
      >
        <IconButton
          icon="chevron-back"
          variant="raised"
          size={COVER_BUTTON_SIZE}
          label={t('back')}
          onPress={navigation.goBack}
        />
        <Column isFlexible aria-hidden>
          {isCoverHidden && (
            <Text variant="heading" numberOfLines={1}>
              {recipe.title}
            </Text>
          )}
        </Column>
        {actions}
      </Row>
      <ScrollView
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={(event) => setIsCoverHidden(event.nativeEvent.contentOffset.y > hidingOffset)}
      >
        {/* The plate shows offline. The list size is usually cached, and shows while the full size loads. */}
        <View style={[styles.cover, { height: coverHeight }]}>
          <Image source={foodThumbnails.plate} alt="" style={styles.placeholder} />
          <ServerImage
            path={recipe.thumbnailUrl}
            contentPosition={COVER_POSITION}
            style={[StyleSheet.absoluteFill, styles.photo]}
          />
          <ServerImage
            path={recipe.photoUrl}
            contentPosition={COVER_POSITION}
            transition={150}
            style={[StyleSheet.absoluteFill, styles.photo]}
          />
        </View>
        <Column gap="page" style={styles.content}>
          {children}
        </Column>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: spacing.gap,
    paddingBottom: spacing.xs,
  },
  opaqueBar: { backgroundColor: colors.card, boxShadow: shadows.card },
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.track },
  placeholder: { width: 96, height: 96 },
  photo: { backgroundColor: colors.transparent },
  content: {
    marginTop: -radii.card,
    padding: 20,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
  },
}));
