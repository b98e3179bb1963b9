// Artwork and icons are most of what a screen renders, and no test reads them. Journeys draw them.
jest.mock('react-native-svg', () => {
  const Blank = () => null;
  return {
    __esModule: true,
    default: Blank,
    Svg: Blank,
    SvgXml: Blank,
    Path: Blank,
    Circle: Blank,
    Ellipse: Blank,
    Line: Blank,
    Polyline: Blank,
    Polygon: Blank,
    Rect: Blank,
  };
});
jest.mock('../../src/components/Icon', () => ({
  ...jest.requireActual('../../src/components/Icon'),
  Icon: () => null,
  IconTile: () => null,
}));

// React records a stack for every element that it makes, and Jest's are 100 frames deep.
Error.stackTraceLimit = 8;

// The preset's is a mock, which would record each of React's many calls.
performance.now = Date.now;
