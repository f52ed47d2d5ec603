import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

import { resolveApiUrl } from '../../api/client';
import { useTheme } from '../../context/ThemeContext';

type Props = Omit<ImageProps, 'source'> & {
  /** A path from a response, such as a `photoUrl`. */
  path: string;
};

export function ServerImage({ path, style, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Image
      source={resolveApiUrl(path)}
      recyclingKey={path}
      cachePolicy="memory-disk"
      alt=""
      style={[{ backgroundColor: colors.track }, style]}
      {...props}
    />
  );
}
