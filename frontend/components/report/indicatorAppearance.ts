import type { ColorName, Tone } from '../../constants/theme';
import type { IndicatorState } from '../../domain/indicators';

/** The bar colour and badge tone of each state. */
export const indicatorAppearance: Record<IndicatorState, { color: ColorName; tone: Tone }> = {
  ok: { color: 'ok', tone: 'success' },
  low: { color: 'low', tone: 'warning' },
  high: { color: 'high', tone: 'danger' },
  inProgress: { color: 'neutral', tone: 'neutral' },
  insufficientData: { color: 'neutral', tone: 'neutral' },
};
