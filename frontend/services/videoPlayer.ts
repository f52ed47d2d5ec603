export type VideoPlayerProps = object;
