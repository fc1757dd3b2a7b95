import Svg, { type SvgProps } from 'react-native-svg';

/** Replaces every `.svg` import, which Metro and Vite turn into a component. */
export default function SvgAsset(props: SvgProps) {
  return <Svg {...props} />;
}
