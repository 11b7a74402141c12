import { View } from 'react-native';
import { makeStyles, MARGIN, RADIUS } from './theme.js';

const useStyles = makeStyles((theme) => ({
  card: {
    padding: MARGIN,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.card,
  },
  floating: { boxShadow: theme.shadow },
}));

export function Card({ floating, style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.card, floating && styles.floating, style]} {...props} />;
}
