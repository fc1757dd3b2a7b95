import type { ViewStyle } from 'react-native';

import { spacing } from '../../styles/metrics';

export const bannerStyle: ViewStyle = { marginHorizontal: spacing.lg };
