import AppText from './AppText';

export default function Caption(props) {
  return <AppText variant="caption" color="muted" {...props} />;
}
