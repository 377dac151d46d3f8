import { z } from 'zod/v3';

export const roads = ['straight', 'junction', 'roundabout'] as const;

/** The side of the square that all of a sketch's coordinates lie in. */
export const SKETCH_SIZE = 320;

const pointSchema = z.tuple([z.number().finite(), z.number().finite()]);

const carSchema = z.object({
  /** 0 is the driver's own vehicle; the other drivers' follow in the report's order. */
  vehicle: z.number().finite(),
  x: z.number().finite(),
  y: z.number().finite(),
  /** Degrees clockwise from nose up. */
  heading: z.number().finite(),
});

export const sketchSchema = z.object({
  road: z.enum(roads),
  cars: z.array(carSchema),
  strokes: z.array(z.array(pointSchema)),
});

export type Road = (typeof roads)[number];
export type Point = z.infer<typeof pointSchema>;
export type SketchCar = z.infer<typeof carSchema>;
export type Sketch = z.infer<typeof sketchSchema>;

export const emptySketch: Sketch = { road: 'straight', cars: [], strokes: [] };

export const isBlankSketch = ({ cars, strokes }: Sketch) => cars.length + strokes.length === 0;

/** Takes a vehicle out of the report's order, so that the later cars keep their drivers. */
export function withoutVehicle(sketch: Sketch, vehicle: number): Sketch {
  const cars = sketch.cars
    .filter((car) => car.vehicle !== vehicle)
    .map((car) => (car.vehicle > vehicle ? { ...car, vehicle: car.vehicle - 1 } : car));
  return { ...sketch, cars };
}
