import { useColors, type Tone } from '../../themes';
import { glyphs, type IconName } from './glyphs';

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function Icon({ name, tone = 'text', size = 22 }: IconProps) {
  const Glyph = glyphs[name];
  return (
    <Glyph
      color={useColors()[tone]}
      size={size}
      style={{ minWidth: size }}
      aria-hidden
    />
  );
}
