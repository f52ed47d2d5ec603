import { Image, type ImageProps, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';

import { getSessionToken, resolveApiUrl } from '../../api/client';
import { useTheme } from '../../context/ThemeContext';

/** Uploads and the covers of members' recipes. Bundled content needs no token. */
const PRIVATE_PATH_PATTERN = /^\/(images|covers\/community)\//;

type Props = Omit<ImageProps, 'source'> & {
  /** A path from a response, such as a `photoUrl`. */
  path: string;
};

function createSource(path: string): ImageSource {
  const headers = PRIVATE_PATH_PATTERN.test(path)
    ? { Authorization: `Bearer ${getSessionToken()}` }
    : undefined;
  return { uri: resolveApiUrl(path), headers };
}

export function ServerImage({ path, style, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Image
      source={createSource(path)}
      recyclingKey={path}
      cachePolicy="memory-disk"
      alt=""
      style={[{ backgroundColor: colors.track }, style]}
      {...props}
    />
  );
}
