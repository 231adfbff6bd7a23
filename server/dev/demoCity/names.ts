function splitNames(names: string): string[] {
  return names.split(',').map((name) => name.trim());
}

const RIVERS =
  splitNames(`Amazonas, Balsas, Bravo, Danubio, Duero, Ebro, Elba, Éufrates, Ganges, Grijalva,
  Guadalquivir, Lerma, Mayo, Nazas, Nilo, Pánuco, Papaloapan, Rhin, Sena, Tíber`);

export const EAST_WEST_STREETS = [
  ...RIVERS.map((river) => `Río ${river}`),
  ...splitNames(`Aguascalientes, Campeche, Chiapas, Chihuahua, Coahuila, Colima, Durango, Guanajuato, Guerrero,
    Jalisco, Michoacán, Morelos, Nayarit, Oaxaca, Puebla, Querétaro, Sinaloa, Sonora, Tabasco, Tamaulipas,
    Tlaxcala, Veracruz, Yucatán, Zacatecas, 5 de Mayo, 16 de Septiembre, 20 de Noviembre, Independencia,
    Libertad, Progreso, Ajusco, Popocatépetl, Iztaccíhuatl, Citlaltépetl, Paricutín, Tacaná, Malinche,
    Xitle, Ceboruco, Jorullo, Ámbar, Jade, Obsidiana, Ónix, Ópalo, Turquesa, Amatista, Cuarzo, Granate, Topacio`),
];

export const NORTH_SOUTH_STREETS =
  splitNames(`Orizaba, Córdoba, Mérida, Jalapa, Tonalá, Monterrey, Manzanillo,
  Tepic, Cuernavaca, Pachuca, Mazatlán, Tampico, Saltillo, Celaya, Cholula, Taxco, Uxmal, Palenque, Mitla,
  Tajín, Tulum, Bonampak, Comitán, Cozumel, Acapulco, Ensenada, Guaymas, Irapuato, Toluca, Zamora, Ahuehuete,
  Álamo, Cedro, Ceiba, Ciprés, Encino, Fresno, Jacaranda, Laurel, Mezquite, Naranjo, Nogal, Ocote, Olivo,
  Oyamel, Pirul, Roble, Sabino, Sauce, Tule, Alcatraz, Azucena, Bugambilia, Cempasúchil, Dalia, Gardenia,
  Girasol, Magnolia, Nardo, Nochebuena, Cenzontle, Colibrí, Faisán, Garza, Golondrina, Jilguero, Quetzal,
  Tucán, Águila, Alondra`);

export const EAST_WEST_AVENUES =
  splitNames(`Periférico Sur, Eje 6 Sur, Avenida Xola, Viaducto Central,
  Avenida Baja California, Avenida Álvaro Obregón, Avenida Chapultepec, Avenida Juárez, Eje 1 Norte,
  Avenida del Trabajo, Circuito Norte`);

export const NORTH_SOUTH_AVENUES =
  splitNames(`Periférico Poniente, Avenida Observatorio, Avenida Revolución,
  Avenida Patriotismo, Avenida Nuevo León, Avenida Insurgentes, Avenida Cuauhtémoc, Eje Central,
  Calzada de Tlalpan, Calzada de la Viga, Circuito Oriente`);

/** Row by row, from the south-west corner. */
export const COLONIAS = splitNames(`Las Águilas, Mixcoac, Del Valle, Portales, Sinatel,
  Santa Fe, Escandón, Narvarte, Álamos, Santa Anita,
  Lomas Altas, Condesa, Roma Norte, Doctores, Jamaica,
  Polanco, Anzures, Juárez, Centro, Morelos,
  Legaria, Popotla, Santa María, Tlatelolco, Valle Gómez`);

/** Name, amenity, and position in blocks east and north of the center. */
export const LANDMARKS: [name: string, amenity: string, column: number, row: number][] = [
  ['Parque México', 'park', -7, -5],
  ['Palacio de Bellas Artes', 'theatre', 15, 12],
  ['Mercado de Medellín', 'marketplace', -2, -7],
  ['Zócalo', 'townhall', 20, 10],
  ['Ángel de la Independencia', 'monument', -4, 6],
  ['Museo de Antropología', 'museum', -19, 9],
  ['Hospital General', 'hospital', 6, -5],
  ['Metro Chabacano', 'station', 17, -9],
  ['Terminal del Norte', 'bus_station', 10, 35],
  ['Estadio de la Ciudad', 'stadium', -12, -28],
  ['Universidad del Sur', 'university', 3, -35],
  ['Aeropuerto Terminal 1', 'airport', 36, 11],
];
