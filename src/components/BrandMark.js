import Svg, {Circle, Rect} from 'react-native-svg';
import {usePalette} from '../theme';

export function BrandMark({size = 64}) {
  const {accentFill, onFill} = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={15} fill={accentFill} />
      <Rect x={18} y={15} width={30} height={9} rx={4.5} fill={onFill} />
      <Rect x={18} y={28} width={22} height={9} rx={4.5} fill={onFill} opacity={0.75} />
      <Circle cx={22.5} cy={45.5} r={4.5} fill={onFill} opacity={0.55} />
    </Svg>
  );
}
