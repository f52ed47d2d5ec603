import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { leafMark, welcomePictures } from '../../constants/profilePictures';
import { radii, shadows } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { getNutrient } from '../../domain/nutrients';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

// Diameters and distances are shares of the artwork's size. Angles are degrees clockwise from the top.
const RING_DIAMETERS = [0.42, 0.74, 1.06];
const ORBIT_RADIUS = 0.37;
const LEAF_DIAMETER = 0.31;
const LABEL_AREA_DIAMETER = 0.7;
const FOODS = [
  { name: 'avocado', angle: -6, diameter: 0.21 },
  { name: 'tomato', angle: 84, diameter: 0.16 },
  { name: 'broccoli', angle: 127, diameter: 0.22 },
  { name: 'carrot', angle: 224, diameter: 0.2 },
  { name: 'blueberries', angle: 266, diameter: 0.16 },
] as const;
const NUTRIENTS = [
  { code: 'iron', angle: 46 },
  { code: 'b12', angle: 176 },
  { code: 'protein', angle: 302 },
] as const;

type Frame = { position: 'absolute'; left: number; top: number; width: number; height: number };

/** The leaf mark inside a ring of foods and nutrients. It fills the space that it is given. */
export function WelcomeArtwork(): ReactNode {
  const styles = useStyles();
  const { getName } = useFormatter();
  const [size, setSize] = useState(0);

  function measureSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setSize(Math.min(layout.width, layout.height));
  }

  function getFrame(diameter: number, angle = 0, distance = 0): Frame {
    const radians = (angle * Math.PI) / 180;
    return {
      position: 'absolute',
      left: size * ((1 - diameter) / 2 + distance * Math.sin(radians)),
      top: size * ((1 - diameter) / 2 - distance * Math.cos(radians)),
      width: size * diameter,
      height: size * diameter,
    };
  }

  return (
    <View aria-hidden onLayout={measureSize} style={styles.area}>
      {size > 0 && (
        <View style={[styles.artwork, { width: size, height: size }]}>
          {RING_DIAMETERS.map((diameter) => (
            <View key={diameter} style={[styles.ring, getFrame(diameter)]} />
          ))}
          <Image source={leafMark} style={getFrame(LEAF_DIAMETER)} />
          {FOODS.map(({ name, angle, diameter }) => (
            <View key={name} style={[styles.plate, getFrame(diameter, angle, ORBIT_RADIUS)]}>
              <Image source={welcomePictures[name]} style={styles.food} />
            </View>
          ))}
          {NUTRIENTS.map(({ code, angle }) => (
            <View key={code} style={[styles.labelArea, getFrame(LABEL_AREA_DIAMETER, angle, ORBIT_RADIUS)]}>
              <Row gap="xs" style={styles.label}>
                <Icon name="checkmark-circle" size={16} color="accent" />
                <Text variant="label" color="primary" allowFontScaling={false}>
                  {code === 'b12' ? 'B12' : getName(getNutrient(code))}
                </Text>
              </Row>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: { flex: 1, minHeight: 200, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  artwork: { position: 'absolute' },
  ring: { borderRadius: radii.pill, backgroundColor: colors.onPrimary, opacity: 0.055 },
  plate: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimaryMuted,
    boxShadow: shadows.floating,
  },
  food: { width: '68%', height: '68%' },
  labelArea: { alignItems: 'center', justifyContent: 'center' },
  label: {
    paddingVertical: 6,
    paddingLeft: 8,
    paddingRight: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimary,
    boxShadow: shadows.floating,
  },
}));
