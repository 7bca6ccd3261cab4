import { selectSkyImageField } from './sky-image-field';

const VIEWPORT = { width: 400, height: 600 };

const buildView = ({ raHours = 0, decDeg = 0, scalePtPerDeg = 100 } = {}) => ({
  center: { raHours, decDeg },
  scalePtPerDeg,
});

const INITIAL_FIELD = selectSkyImageField(buildView(), VIEWPORT);

describe('selectSkyImageField', () => {
  it('covers the longer side of the viewport with a margin', () => {
    expect(INITIAL_FIELD).toEqual({ raHours: 0, decDeg: 0, fieldDeg: 7.8 });
  });

  it.each([
    ['a short move across RA 0 h', { raHours: 23.95 }],
    ['a slight zoom', { scalePtPerDeg: 120 }],
  ])('keeps the field after %s', (_change, view) => {
    expect(selectSkyImageField(buildView(view), VIEWPORT, INITIAL_FIELD)).toBe(
      INITIAL_FIELD,
    );
  });

  it.each([
    ['leaves it', { decDeg: 1 }, { decDeg: 1, fieldDeg: 7.8 }],
    ['zooms out beyond it', { scalePtPerDeg: 60 }, { fieldDeg: 13 }],
    ['magnifies it too much', { scalePtPerDeg: 200 }, { fieldDeg: 3.9 }],
  ])(
    'selects another field when the view %s',
    (_change, view, expectedField) => {
      expect(
        selectSkyImageField(buildView(view), VIEWPORT, INITIAL_FIELD),
      ).toMatchObject(expectedField);
    },
  );

  it('keeps the widest field that the server renders, although it leaves a border', () => {
    const view = buildView({ scalePtPerDeg: 2 });
    const widestField = selectSkyImageField(view, VIEWPORT);

    expect(widestField.fieldDeg).toBe(90);
    expect(selectSkyImageField(view, VIEWPORT, widestField)).toBe(widestField);
  });
});
