// Each picture fills any frame from a 360-point square, so what matters stays near the middle.
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { FONTS } from '../ui/fonts.js';
import { useTheme } from '../ui/theme.js';

const RIVERS = [
  { width: 16, d: 'M70 -10C60 50 130 70 125 125S200 170 195 220 260 270 240 310 270 350 280 380' },
  { width: 9, d: 'M340 20C290 40 310 90 260 110S230 180 192 198' },
  { width: 8, d: 'M-10 230C40 210 60 260 105 245S170 275 214 256' },
  { width: 5, d: 'M200 -10C215 30 190 50 225 70S240 100 260 110' },
  { width: 5, d: 'M370 210C330 220 330 260 290 262S265 290 244 296' },
];

function Scene({ ground, children }) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 360 360"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Rect width={360} height={360} fill={ground} />
      {children}
    </Svg>
  );
}

function Pill({ x, y, width, text, ground, color }) {
  return (
    <G>
      <Rect x={x} y={y - 13} width={width} height={26} rx={10} fill={ground} />
      <SvgText
        x={x + width / 2}
        y={y + 4}
        textAnchor="middle"
        fontFamily={FONTS.strong}
        fontSize={12}
        fill={color}
      >
        {text}
      </SvgText>
    </G>
  );
}

function Valley() {
  const theme = useTheme();
  return (
    <G>
      <Circle cx={258} cy={72} r={24} fill={theme.flow.low} />
      <Path
        d="M0 170L70 95 125 150 190 85 270 160 320 125 360 160V360H0Z"
        fill={theme.accent}
        opacity={0.15}
      />
      <Path d="M0 190Q70 150 150 190T360 175V360H0Z" fill={theme.accent} opacity={0.25} />
      <Path d="M0 235q45 -12 90 0t90 0 90 0 90 0V360H0Z" fill={theme.river} />
      <Path
        d="M50 275h40M110 300h56M230 282h44M70 328h30M200 330h60M290 308h40"
        stroke={theme.dash}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </G>
  );
}

export function GaugesPicture() {
  const theme = useTheme();
  const gauges = [
    { x: 125, y: 125, color: theme.flow.normal, text: 'Normal', width: 62 },
    { x: 195, y: 205, color: theme.flow.high, text: 'High', width: 48 },
    { x: 88, y: 247, color: theme.flow.low, text: 'Low', width: 44 },
  ];
  return (
    <Scene ground={theme.land}>
      <G fill="none" strokeLinecap="round">
        {RIVERS.map(({ d, width }) => (
          <Path key={d} d={d} stroke={theme.river} strokeWidth={width} />
        ))}
        {RIVERS.map(({ d, width }) => (
          <Path key={d} d={d} stroke={theme.dash} strokeWidth={width / 4} strokeDasharray="8 12" />
        ))}
      </G>
      {gauges.map(({ x, y, color, text, width }) => (
        <G key={text}>
          <Circle cx={x} cy={y} r={11} fill={color} stroke={theme.card} strokeWidth={3} />
          <Pill
            x={x + 17}
            y={y}
            width={width}
            text={text}
            ground={theme.isDark ? theme.soft : theme.card}
            color={theme.ink}
          />
        </G>
      ))}
    </Scene>
  );
}

export function ReportsPicture() {
  const theme = useTheme();
  const word = { ground: theme.soft, color: theme.accent, y: 153 };
  return (
    <Scene ground={theme.soft}>
      <Valley />
      <Path
        d="M92 128h176a14 14 0 0 1 14 14v22a14 14 0 0 1 -14 14H188l-10 12 -10 -12H92a14 14 0 0 1 -14 -14v-22a14 14 0 0 1 14 -14Z"
        fill={theme.card}
      />
      <Pill {...word} x={88} width={52} text="Clear" />
      <Pill {...word} x={146} width={60} text="Glassy" />
      <Pill {...word} x={212} width={60} text="Rising" />
      <Circle cx={178} cy={208} r={9} fill={theme.ink} />
      <Path d="M164 250v-16a14 14 0 0 1 28 0v16Z" fill={theme.accent} />
      <Path d="M108 242q70 12 144 0 -14 24 -42 24h-60q-28 0 -42 -24Z" fill={theme.flow.veryLow} />
      <Path d="M204 214l-44 52" stroke={theme.ink} strokeWidth={3} strokeLinecap="round" />
      <Path d="M160 266l-10 12" stroke={theme.ink} strokeWidth={9} strokeLinecap="round" />
    </Scene>
  );
}

export function StaffGaugePicture() {
  const theme = useTheme();
  const marks = Array.from({ length: 15 }, (_, i) => `M160 ${112 + i * 10}h${i % 4 === 0 ? 16 : 9}`).join('');
  return (
    <Scene ground={theme.soft}>
      <Valley />
      <Rect x={156} y={96} width={48} height={172} rx={6} fill={theme.card} />
      <Path d={marks} stroke={theme.ink} strokeWidth={2.5} />
      {[6, 5, 4, 3].map((feet, i) => (
        <SvgText key={feet} x={184} y={118 + i * 40} fontFamily={FONTS.strong} fontSize={17} fill={theme.ink}>
          {feet}
        </SvgText>
      ))}
      <Path d="M140 254q20 -8 40 0t40 0v18h-80Z" fill={theme.river} />
      <Path
        d="M140 254q20 -8 40 0t40 0"
        fill="none"
        stroke={theme.dash}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Scene>
  );
}
