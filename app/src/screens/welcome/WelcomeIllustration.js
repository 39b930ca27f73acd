import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { colours, paints } from '../../styles/theme';

const Cloud = ({ transform }) => (
  <Path
    transform={transform}
    fill={colours.card}
    d="M10 24a10 10 0 0 1 3-19.500 15 15 0 0 1 28-2A11 11 0 1 1 48 24Z"
  />
);

const Pine = ({ transform }) => (
  <G transform={transform}>
    <Rect x={-4} y={-12} width={8} height={14} rx={2} fill={paints.wood} />
    <Path fill={paints.pine} d="M0-92 19-62H10L27-36H16L35-10H-35L-16-36H-27L-10-62H-19Z" />
    <Path fill={paints.pineLight} d="M0-92V-10H-35L-16-36H-27L-10-62H-19Z" />
  </G>
);

const MapleTree = () => (
  <G transform="translate(342 226)">
    <Circle cx={0} cy={-86} r={33} fill={paints.leaves} />
    <Circle cx={-26} cy={-61} r={25} fill={paints.leaves} />
    <Circle cx={27} cy={-60} r={26} fill={paints.leaves} />
    <Circle cx={-10} cy={-94} r={21} fill={paints.leavesLight} />
    <Circle cx={-31} cy={-67} r={15} fill={paints.leavesLight} />
    <Circle cx={22} cy={-68} r={13} fill={paints.leavesLight} />
    <Path stroke={paints.wood} strokeWidth={8} strokeLinecap="round" d="M0 0V-50" />
    <Path stroke={paints.wood} strokeWidth={5} strokeLinecap="round" d="M0-26-16-46M0-32 17-50" />
  </G>
);

const Window = ({ x }) => (
  <G transform={`translate(${x} 184)`}>
    <Rect width={24} height={28} rx={3} fill={paints.sky} stroke={colours.primary} strokeWidth={2.5} />
    <Path stroke={colours.primary} strokeWidth={2} d="M12 0v28M0 14h24" />
  </G>
);

const House = () => (
  <G>
    <Path fill={colours.cream} d="M163 234h28c4 24-14 40-6 66h-76c12-30 52-40 54-66Z" />
    <Rect x={128} y={112} width={17} height={40} rx={2} fill={paints.wood} />
    <Path fill={paints.wall} d="M113 236v-70l64-58 64 58v70Z" />
    <Path
      fill="none"
      stroke={colours.maple}
      strokeWidth={13}
      strokeLinecap="round"
      strokeLinejoin="round"
      d="M103 172l74-68 74 68"
    />
    <Circle cx={177} cy={148} r={10} fill={paints.sky} stroke={colours.primary} strokeWidth={2.5} />
    <Path fill={colours.primary} d="M161 236v-42a16 16 0 0 1 32 0v42Z" />
    <Circle cx={186} cy={212} r={2.4} fill={paints.sun} />
    <Window x={125} />
    <Window x={205} />
    <Path
      fill={paints.pineLight}
      d="M104 238a13 13 0 0 1 15-14 14 14 0 0 1 24 1 11 11 0 0 1 13 13ZM198 238a11 11 0 0 1 13-13 14 14 0 0 1 24-1 13 13 0 0 1 15 14Z"
    />
  </G>
);

const Hound = () => (
  <G transform="translate(272 270)">
    <Ellipse cy={1} rx={36} ry={5} fill={colours.shadow} />
    <Path fill="none" stroke={paints.tan} strokeWidth={7} strokeLinecap="round" d="M20-10q19-4 18-26" />
    <Circle cx={38} cy={-37} r={3.8} fill={colours.card} />
    <Ellipse cx={-18} cy={-12} rx={11} ry={13} fill={paints.wood} />
    <Ellipse cx={18} cy={-12} rx={11} ry={13} fill={paints.wood} />
    <Path fill={paints.tan} d="M-15-54h30q8 26 3 52h-36q-5-26 3-52Z" />
    <Path fill={colours.card} d="M-10-50h20q3 18-10 30-13-12-10-30Z" />
    <Path fill={colours.card} d="M-15-18h11v14q0 5-7 5t-6-5ZM15-18H4v14q0 5 7 5t6-5Z" />
    <Path fill={colours.maple} d="M-17-53h34L0-34Z" />
    <Ellipse cy={-70} rx={22} ry={21} fill={paints.tan} />
    <Path fill={colours.card} d="M-2-91h4q1 15 6 20 9 6 5 15-4 7-13 7t-13-7q-4-9 5-15 5-5 6-20Z" />
    <Path
      fill={paints.wood}
      d="M-13-88q-15-3-19 17-3 19 6 20 8 0 8-16 0-13 5-21ZM13-88q15-3 19 17 3 19-6 20-8 0-8-16 0-13-5-21Z"
    />
    <Circle cx={-9.5} cy={-74} r={2.8} fill={colours.text} />
    <Circle cx={9.5} cy={-74} r={2.8} fill={colours.text} />
    <Path fill={paints.tongue} d="M-4-58h8v5a4 4 0 0 1-8 0Z" />
    <Ellipse cy={-65} rx={5} ry={3.6} fill={colours.text} />
    <Path
      fill="none"
      stroke={colours.text}
      strokeWidth={1.5}
      strokeLinecap="round"
      d="M-8-60q4 5 8 0 4 5 8 0M0-63v3"
    />
  </G>
);

/** Anchored to the bottom of its parent, which supplies the sky colour and clips the overflow. */
export const WelcomeIllustration = () => (
  <View aria-hidden style={styles.container}>
    <Svg width="100%" height="100%" viewBox="0 0 400 300">
      <Circle cx={300} cy={72} r={26} fill={paints.sun} />
      <Cloud transform="translate(40 52)" />
      <Cloud transform="translate(246 76) scale(0.8)" />
      <Path fill={paints.farHill} d="M0 206q80-40 190-10t210-12v116H0Z" />
      <Pine transform="translate(86 212) scale(0.7)" />
      <Path fill={paints.hill} d="M0 232q110-26 220-8t180-8v84H0Z" />
      <Pine transform="translate(44 244) scale(1.1)" />
      <MapleTree />
      <House />
      <Hound />
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  container: { position: 'absolute', bottom: 0, width: '100%', aspectRatio: 4 / 3 },
});
