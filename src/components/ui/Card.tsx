import { View, type ViewProps } from 'react-native';
import { makeStyles, RADIUS, SHADOWS } from '../../theme';

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[useStyles().card, style]} />;
}

const useStyles = makeStyles(palette => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.veil,
    boxShadow: SHADOWS.lift,
  },
}));
