import { expect } from '@playwright/test';

const PIN_LAYERS = ['pins', 'pin-dots', 'selected-pin'];
// Above this zoom, the app merges no pins into clusters.
const UNCLUSTERED_ZOOM = 18;

/** The preview keeps its MapLibre instance in this element's `map` property. */
function getMapElement(page) {
  return page.getByTestId('map').first();
}

function getMapCenter(page) {
  return getMapElement(page).evaluate(({ map }) => {
    const { lat, lng } = map.getCenter();
    return { lat, lon: lng };
  });
}

export async function expectMapCenter(page, { lat, lon }) {
  await expect
    .poll(() => getMapCenter(page))
    .toEqual({ lat: expect.closeTo(lat, 3), lon: expect.closeTo(lon, 3) });
}

/** Centre the map on `point` as a pan would, close enough to tell neighbouring spaces apart. */
export async function moveMapTo(page, { lat, lon }) {
  await getMapElement(page).evaluate(
    ({ map }, camera) => void map.jumpTo(camera, { originalEvent: new MouseEvent('mouseup') }),
    { center: [lon, lat], zoom: UNCLUSTERED_ZOOM }
  );
}

/** Return `{label, image, x, y}` of the pin drawn for `space`, or `null` when there is none. */
export function findPin(page, space) {
  return getMapElement(page).evaluate(
    ({ map }, { spaceId, layers }) => {
      const pin = map
        .queryRenderedFeatures()
        .find(
          ({ layer, properties }) => layers.includes(layer.id) && properties.spaceId === spaceId
        );
      if (!pin) {
        return null;
      }
      const { x, y } = map.project(pin.geometry.coordinates);
      const image = map.getLayoutProperty('pins', 'icon-image');
      return { label: pin.properties.label.replace(/\s/g, ' '), image, x, y };
    },
    { spaceId: space.id, layers: PIN_LAYERS }
  );
}

/** Return whether the selected pin is drawn `offsetY` pixels below the position of `space`. */
export function isSelectedPinAt(page, { lat, lon }, offsetY) {
  return getMapElement(page).evaluate(
    ({ map }, { position, offsetY }) => {
      const { x, y } = map.project(position);
      return map.queryRenderedFeatures([x, y + offsetY], { layers: ['selected-pin'] }).length > 0;
    },
    { position: [lon, lat], offsetY }
  );
}

export async function waitForPin(page, space) {
  await expect.poll(() => findPin(page, space)).not.toBeNull();
  return findPin(page, space);
}

/** Move the map to `space` and tap its pin, which shows its mini card. */
export async function tapPin(page, space) {
  await moveMapTo(page, space);
  const { x, y } = await waitForPin(page, space);
  await getMapElement(page).click({ position: { x, y } });
}

/** Go from the Map tab to the Space screen of `space` the way a driver does. */
export async function openSpaceFromMap(page, space) {
  await tapPin(page, space);
  await page.getByRole('button', { name: space.title }).click();
}
