import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type IllustrationName, illustrations } from '../../constants/illustrations';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

type Props = { illustration: IllustrationName; title: string; message: string };

/** Says why there is nothing to buy. Unlike an EmptyState, it fits below the benefits on a small phone. */
export function StatusCard({ illustration, title, message }: Props): ReactNode {
  return (
    <Card>
      <ListRow
        leading={<Image source={illustrations[illustration]} alt="" style={styles.illustration} />}
        title={title}
        subtitle={message}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 44, height: 44 },
});
