import { beforeEach } from 'node:test';
import { useTestServer } from '../../support/testServer.js';
import { createExtract, importFile, writeExtract } from './extract.js';

/** Parses "0,0 100,0" into points, in meters east and north. */
function parsePoints(text) {
  return text.split(' ').map((point) => point.split(',').map(Number));
}

/** A small city that is tagged in the varied ways of an ordinary extract. */
function createTestCity() {
  const city = createExtract();
  const addStreet = (name, points, tags?) => city.addStreet(name, parsePoints(points), tags);
  const addWay = (points, tags?) => city.addWay(parsePoints(points), tags);
  const addHouse = (point, street, number) =>
    city.addNode(point, { 'addr:street': street, 'addr:housenumber': number });

  addStreet('Paseo de la Reforma', '0,0 500,0 1000,0 1500,0', { highway: 'primary' });
  addStreet('Paseo de la Reforma', '1500,0 8000,0', { highway: 'primary' });
  addStreet('Paseo de la Reforma', '0,20 500,20 8000,20', { highway: 'primary' });
  addStreet('Calle Orizaba', '500,-400 500,0 500,20 500,400 500,1000');
  addStreet('Cerrada Orizaba', '500,1000 600,1000');
  addStreet('Avenida 16 de Septiembre', '0,400 500,400 1000,400');
  addStreet('Calle General Joaquín Vázquez', '1000,0 1000,400');
  addStreet('Calzada del Hueso', '1500,-900 1500,-120', { alt_name: 'Eje 10 Sur' });
  addStreet('Calle Ortega y Gasset', '0,-400 500,-400');
  addStreet('Calle Oriente 233', '2000,300 2000,900');
  addStreet('Calle Oriente', '2500,300 2500,900');
  addStreet('Calle Buenavista', '3000,300 3000,900');
  addStreet('Calle Madero', '3500,300 3500,900', { highway: 'pedestrian' });
  addStreet('Calle Hidalgo', '0,800 400,800');
  addStreet('Calle Hidalgo', '7000,800 7400,800');
  addStreet('Calle Ajusco', '0,1300 400,1300');
  addStreet('Calle Ajusco', '0,-14000 400,-14000');
  addStreet('Calle Juárez', '4500,3000 4900,3000');
  addStreet('Calle Juárez', '40000,0 40400,0');
  addWay('20000,0 20400,0', { highway: 'service' });

  addHouse([510, 100], 'Orizaba', '100');
  addHouse([510, 900], 'Orizaba', '200');
  addHouse([2200, 1500], 'Privada Limón', '7');
  city.addNode([2600, 700], { amenity: 'bar', name: 'La Esquina del Té' });
  addHouse([800, 410], 'Av. 16 de Septiembre', '82');
  addWay('1010,190 1030,190 1030,210 1010,210 1010,190', {
    building: 'house',
    'addr:street': 'Vazquez',
    'addr:housenumber': '15',
  });

  city.addNode([300, 500], { place: 'neighbourhood', name: 'Roma Norte' });
  city.addNode([7200, 600], { place: 'suburb', name: 'Lomas De Padierna Ii' });
  city.addNode([4700, 3200], { place: 'neighbourhood', name: 'Centro' });
  city.addNode([40200, 200], { place: 'neighbourhood', name: 'Centro' });
  city.addNode([40000, 1000], { place: 'town', name: 'Tonalá' });
  city.addNode([1000, -13000], { place: 'borough', name: 'Tlalpan' });
  city.addRelation([addWay('700,-600 4000,-600 4000,300'), addWay('700,-600 700,300 4000,300')], {
    type: 'boundary',
    boundary: 'administrative',
    admin_level: '10',
    name: 'Jardines del Bosque',
  });

  addWay('0,600 100,600 100,700 0,700 0,600', { landuse: 'residential', name: 'Coto Las Palmas' });
  city.addNode([100, 60], { amenity: 'cafe', name: 'Café Luna' });
  city.addNode([2020, 600], { amenity: 'cafe', name: 'Café Luna' });
  city.addNode([7300, 820], { amenity: 'bank', name: 'Banco Azul', 'addr:postcode': '04460' });
  city.addNode([200, -200], { railway: 'station', station: 'subway', name: 'Mezquitán' });
  city.addNode([210, -200], { public_transport: 'stop_position', name: 'Mezquitán' });
  city.addNode([5000, 100], { highway: 'traffic_signals', name: 'Semáforo Escolar' });
  city.addNode([5500, 500], { tourism: 'museum', name: 'Museo de las Artes', short_name: 'MUSA' });
  addWay('5450,450 5550,450 5550,550 5450,550 5450,450', {
    building: 'yes',
    name: 'Museo de las Artes',
  });
  city.addRelation([addWay('6000,-900 6200,-900 6200,-700 6000,-700 6000,-900')], {
    type: 'multipolygon',
    leisure: 'stadium',
    name: 'Estadio Jalisco',
  });
  return city.data;
}

/** Runs a server with the test city imported. */
export function useTestCity() {
  const server = useTestServer();
  let importPromise;
  beforeEach(
    () =>
      (importPromise ??= writeExtract(server, createTestCity()).then((pbfFile) =>
        importFile(server, pbfFile),
      )),
  );
  return server;
}
