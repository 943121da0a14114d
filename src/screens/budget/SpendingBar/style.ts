import { createStyles } from '@/lib/theme';

export const useStyles = createStyles(({ colors }) => ({
  container: { paddingVertical: 3 },
  // The side borders separate the marker from the fill that it may cross.
  paceMarker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 6,
    marginLeft: -3,
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.textPrimary,
  },
}));
