import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { RULES } from '../../src/config/rules.js';
import { getDistanceMeters } from '../../src/geo/coordinates.js';
import { getLocation } from './support/extract.js';
import { useTestCity } from './support/testCity.js';

const server = useTestCity();

function searchPlaces(text, origin: number[] | null = [0, 0]) {
  return server.context.geocoder.searchPlaces(text, origin && getLocation(origin));
}

function assertNear(place, expectedPoint, toleranceMeters = 30) {
  const distanceMeters = getDistanceMeters(place.location, getLocation(expectedPoint));
  assert.ok(distanceMeters <= toleranceMeters, `${place.name} is ${distanceMeters} m away`);
}

const SPELLINGS_BY_NAME = {
  'Paseo de la Reforma': ['Paseo Reforma', 'REFORMA', 'av. reforma', 'refroma', 'paseo de la ref'],
  'Calle General Joaquín Vázquez': ['Gral. Joaquin Vazquez', 'basques', 'J. Vázquez', 'joaq vazq'],
  'Calzada del Hueso': ['Calz. del Hueso', 'Blvd. del Hueso', 'calz ueso'],
  'Eje 10 Sur': ['eje vial 10 sur'],
  'Calle Orizaba': [
    'orizaba',
    'orizba',
    'avendia orizaba',
    'orizzaba',
    'oriz',
    'Orizaba #',
    'Orizaba, México',
  ],
  'Cerrada Orizaba': ['Cda. Orizaba'],
  'Calle Buenavista': ['buena vista'],
  'Calle Madero': ['madero'],
  'Calle Ortega y Gasset': ['Ortega y Gasset'],
  'Calle Oriente 233': ['Ote. 233'],
  'Avenida 16 de Septiembre': ['16 de Septiembre', 'dieciséis de sept'],
  'Avenida 16 de Septiembre 82': ['16 de Septiembre 82', 'Av 16 de septiembre #82, Roma Nte.'],
  'Calle Oriente 233 14': ['Oriente 233 14', 'Oriente 233 No. 14'],
  'Calle Orizaba 100': [
    'Orizaba No. 100',
    'Orizaba Nº 100',
    'orizaba100',
    'Orizaba, 100',
    '100 Orizaba',
    'Orizaba 100 int. 4',
    'Col. Roma Norte, Orizaba 100',
    'Tacos Lupe, Orizaba 100',
    'Orizaba 100, Roma Norte, C.P. 06700, Jal., México',
  ],
  'Calle Orizaba 100-B': ['orizaba 100-b'],
  'Calle Orizaba s/n': ['Orizaba S/N', 'Orizaba sin número, Col. Roma Norte'],
  'Calle Orizaba Mz 5 Lt 12': ['Orizaba Mz. 5 Lt. 12', 'orizaba manzana 5, lote 12 col roma'],
  'Calle Orizaba y Avenida 16 de Septiembre': [
    'Orizaba y 16 de Septiembre',
    'Orizaba esq. 16 de Septiembre',
    'Orizaba, esquina con 16 de Septiembre',
    'Orizaba/16 de sep',
    'Orizaba entre 16 de Septiembre y Reforma',
  ],
  'Calle Orizaba y Paseo de la Reforma': ['orizaba reforma'],
  'Calle Ortega y Gasset y Calle Orizaba': ['Ortega y Gasset y Orizaba'],
  'Metro Mezquitán': ['metro mezquitan', 'mezquitan'],
  'Museo de las Artes': ['museo artes', 'MUSA'],
  'Estadio Jalisco': ['estadio jalisco'],
  'La Esquina del Té': ['la esquina del te'],
  'Coto Las Palmas': ['coto palmas'],
  'Lomas de Padierna II': ['Col. Lomas de Padierna 2da'],
  'C.P. 04460': ['04460', 'cp 4460'],
};

for (const [expectedName, spellings] of Object.entries(SPELLINGS_BY_NAME)) {
  for (const spelling of spellings) {
    test(`ranks ${expectedName} first for "${spelling}"`, async () => {
      const [place] = await searchPlaces(spelling);
      assert.equal(place?.name, expectedName);
    });
  }
}

for (const text of [
  'Hidalgo 12, Col. Lomas de Padierna',
  'hidalgo 12 lomas de padierna',
  'hidalgo lomas de padierna',
  'Hidalgo 12, 04460',
]) {
  test(`chooses the farther namesake by its locality in "${text}"`, async () => {
    const [place] = await searchPlaces(text);
    assertNear(place, [7200, 800], 200);
  });
}

test('ranks namesakes by distance from the origin', async () => {
  const places = await searchPlaces('Hidalgo', [7000, 0]);
  assert.deepEqual(
    places.map((place) => place.area),
    ['Lomas de Padierna II', 'Roma Norte'],
  );
});

test('chooses among colonias of one name by their town when origin is null', async () => {
  const [place] = await searchPlaces('Juárez 5, Centro, Tonalá', null);
  assertNear(place, [40200, 0]);
});

test('returns the street in the district after "Del."', async () => {
  const [place] = await searchPlaces('Ajusco No. 24, Del. Tlalpan');
  assert.deepEqual([place.kind, place.name], ['address', 'Calle Ajusco 24']);
  assertNear(place, [200, -14000], 250);
});

test('returns the street when the typed colonia is not in the data', async () => {
  const [place] = await searchPlaces('Orizaba 100, Col. Quirino Mendoza');
  assert.equal(place.name, 'Calle Orizaba 100');
});

test('returns a mapped house without asking for confirmation', async () => {
  const [place] = await searchPlaces('16 de Septiembre 82');
  assertNear(place, [800, 410], 1);
  assert.equal(place.needsConfirmation, false);
});

test('finds a house mapped as a building with a shortened addr:street', async () => {
  const [place] = await searchPlaces('Joaquín Vázquez 15');
  assertNear(place, [1020, 200], 1);
});

test('finds a house whose street is not mapped', async () => {
  const [place] = await searchPlaces('Priv. Limón 7');
  assertNear(place, [2200, 1500], 1);
});

test('interpolates an unmapped number and asks for confirmation', async () => {
  const [place] = await searchPlaces('Orizaba 175');
  assertNear(place, [500, 700]);
  assert.deepEqual([place.name, place.needsConfirmation], ['Calle Orizaba 175', true]);
});

test('does not give a cerrada the houses of the street it is named after', async () => {
  const [place] = await searchPlaces('Cerrada Orizaba 200');
  assert.deepEqual([place.name, place.needsConfirmation], ['Cerrada Orizaba 200', true]);
});

test('positions an address on a long avenue beside the typed colonia', async () => {
  const [place] = await searchPlaces('Reforma 900, Lomas de Padierna');
  assertNear(place, [7200, 10]);
});

test('offers several stretches of a long avenue for an unmapped number', async () => {
  const places = await searchPlaces('Reforma 900');
  assert.ok(new Set(places.map((place) => place.area)).size > 1);
});

test('returns one intersection for both carriageways of an avenue', async () => {
  const places = await searchPlaces('Reforma y Orizaba');
  const [intersection, ...others] = places.filter((place) => place.kind === 'intersection');
  assertNear(intersection, [500, 10]);
  assert.deepEqual(others, []);
});

test('asks for confirmation where two streets come close without meeting', async () => {
  const [place] = await searchPlaces('Hueso y Reforma');
  assert.deepEqual([place.kind, place.needsConfirmation], ['intersection', true]);
});

test('returns no intersection for streets that are far apart', async () => {
  const places = await searchPlaces('Orizaba y Buenavista');
  assert.deepEqual([...new Set(places.map((place) => place.kind))], ['street']);
});

test('lists a street of several ways once', async () => {
  assert.equal((await searchPlaces('Reforma')).length, 1);
});

test('lists a landmark mapped as a node and as a building once', async () => {
  assert.equal((await searchPlaces('Museo de las Artes')).length, 1);
});

test('lists a station and its platform once', async () => {
  assert.equal((await searchPlaces('Metro Mezquitán')).length, 1);
});

test('chooses among branches of a business by the typed street', async () => {
  const [place] = await searchPlaces('cafe luna oriente 233');
  assertNear(place, [2020, 600]);
});

test('does not index named street furniture', async () => {
  assert.deepEqual(await searchPlaces('Semáforo Escolar'), []);
});

for (const text of ['xqzwv', '#, /', '🚕', "') OR 1=1; --", '$1 $limit %_\\']) {
  test(`returns no places for ${text}`, async () => {
    assert.deepEqual(await searchPlaces(text), []);
  });
}

test('returns valid places for any sequence of address fragments', async () => {
  const fragment = fc.oneof(
    fc.constantFrom(...'Orizaba Reforma calle de y esq. / , # 0 100 06700 Col. s/n Mz'.split(' ')),
    fc.string({ unit: 'grapheme', maxLength: 6 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(fragment, { maxLength: 20 }), async (fragments) => {
      for (const { name, distanceMeters } of await searchPlaces(fragments.join(' '))) {
        assert.ok(name.length <= RULES.maxAddressLength && Number.isInteger(distanceMeters));
      }
    }),
    { seed: 1, numRuns: 150 },
  );
});
