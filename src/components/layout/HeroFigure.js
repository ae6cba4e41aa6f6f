import Figure from '../common/Figure';

export default function HeroFigure(props) {
  return <Figure variant="hero" color="onPrimary" labelColor="headerLabel" {...props} />;
}
