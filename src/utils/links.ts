import { tokenize } from 'linkifyjs';

const WEB_ADDRESS = /^(https?:\/\/|www\.)/i;
// Korean joins a particle to the word before it, as in "example.com에서".
const BEFORE_PARTICLE = /(?<=[A-Za-z\d])(?=[가-힣]+[.,!?)]*(?:\s|$))/;

/** A text in parts, of which each web address has its `href`. */
export const splitAtLinks = (text: string) =>
  text
    .split(BEFORE_PARTICLE)
    .flatMap(piece => tokenize(piece))
    .map(part => ({
      text: part.v,
      href:
        part.t === 'url' && WEB_ADDRESS.test(part.v)
          ? part.toHref('https')
          : null,
    }));
