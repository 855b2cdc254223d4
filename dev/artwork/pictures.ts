import type { CameraFacing } from '../../src/device/CameraView';
import { APPEARANCES } from './appearances';
import { drawPerson, type Appearance } from './portraits';
import { createSvgUri } from './svg';

interface Scene {
  width: number;
  height: number;
  sky: string;
  ground: string;
  people: Appearance[];
}

function drawScene({ width, height, sky, ground, people }: Scene): string {
  const personSize = Math.min(height, width / people.length);
  const left = (width - personSize * people.length) / 2;
  const shapes = [
    `<rect width="100%" height="100%" fill="${sky}"/>`,
    '<circle cx="86%" cy="15%" r="7%" fill="#fff4c2"/>',
    `<ellipse cx="30%" cy="100%" rx="95%" ry="36%" fill="${ground}"/>`,
    ...people.map((person, index) =>
      drawPerson(person, left + index * personSize, height - personSize, personSize),
    ),
  ];
  return createSvgUri(width, height, shapes.join(''));
}

const { anna, david, edith, george, luis, margaret, mei, priya, rosa, samuel, tom } = APPEARANCES;

/** Image URIs, named by shape. */
export const GALLERY_PICTURES = {
  square: drawScene({
    width: 1200,
    height: 1200,
    sky: '#bfe0f5',
    ground: '#8cc47c',
    people: [anna],
  }),
  landscape: drawScene({
    width: 1600,
    height: 1200,
    sky: '#9fd4ee',
    ground: '#f0dca6',
    people: [david],
  }),
  portrait: drawScene({
    width: 1200,
    height: 1600,
    sky: '#f9cfb0',
    ground: '#b9a0cf',
    people: [priya],
  }),
  couple: drawScene({
    width: 1600,
    height: 900,
    sky: '#cfe8e0',
    ground: '#79b08a',
    people: [margaret, george],
  }),
  panorama: drawScene({
    width: 2000,
    height: 700,
    sky: '#c9d8f7',
    ground: '#e9eef5',
    people: [tom, mei, luis],
  }),
  thumbnail: drawScene({
    width: 240,
    height: 320,
    sky: '#f5e2b8',
    ground: '#c99a62',
    people: [samuel],
  }),
};

export const CAMERA_PICTURES: Record<CameraFacing, string> = {
  back: drawScene({ width: 1200, height: 1400, sky: '#c5e4f3', ground: '#97c785', people: [rosa] }),
  front: drawScene({
    width: 1200,
    height: 1400,
    sky: '#b9d3ea',
    ground: '#a9c58f',
    people: [edith],
  }),
};
