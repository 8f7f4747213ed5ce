import catalogue from './catalogue.generated.json';

export const CATEGORIES = ['animals', 'cars', 'flowers', 'nature', 'fantasy'];

function withLazyShapes({ shapesJson, ...details }) {
  let shapes;
  return {
    ...details,
    /** `[{d, width, fill: 'paper' | 'ink' | 'none'}]`, back to front. */
    get shapes() {
      shapes ??= JSON.parse(shapesJson);
      return shapes;
    },
  };
}

export const sketches = catalogue.map(withLazyShapes);

export const findSketch = (id) => sketches.find((sketch) => sketch.id === id);
