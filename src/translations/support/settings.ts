import { defineTranslations } from '../defineTranslations';

export const settings = defineTranslations({
  es: {
    title: 'Ajustes del servicio',
    sections: {
      tariff: 'Tarifa',
      plan: 'Plan mensual',
      travelTime: 'Tiempo de viaje',
    },
    hints: {
      tariff:
        'Se aplica a los estimados nuevos. Cada viaje conserva la tarifa con la que se pidió.',
      plan: 'Quien conduce ve el precio y las instrucciones al pagar. El precio puede ser cero.',
      travelTime:
        'Multiplica el tiempo de una ruta sin tráfico: con 2.5, diez minutos se estiman en 25. Las horas de la semana que ya tienen suficientes viajes usan su propio factor.',
    },
    fields: {
      baseCentavos: 'Tarifa base',
      perKmCentavos: 'Por kilómetro',
      perMinuteCentavos: 'Por minuto',
      minimumCentavos: 'Tarifa mínima',
      planPriceMxn: 'Precio al mes',
      paymentInstructions: 'Instrucciones de pago',
      travelTimeFactor: 'Factor de tráfico',
    },
    instructionsPlaceholder: 'Banco, CLABE y nombre de la cuenta',
    planSummary: '{{price}} al mes',
    instructionsMissing: 'faltan las instrucciones de pago',
    factorSummary: '{{factor}} veces el tiempo sin tráfico',
    invalidNumber: 'Escribe un número de {{min}} a {{max}}, con dos decimales o menos.',
    discardMessage: 'Los cambios no se han guardado.',
    savedToast: 'Cambios guardados.',
  },
  en: {
    title: 'Service settings',
    sections: {
      tariff: 'Tariff',
      plan: 'Monthly plan',
      travelTime: 'Travel time',
    },
    hints: {
      tariff: 'It applies to new estimates. Each trip keeps the tariff it was requested under.',
      plan: 'Drivers see the price and the instructions when they pay. The price can be zero.',
      travelTime:
        'It multiplies the time of a route without traffic: at 2.5, ten minutes are estimated as 25. Hours of the week that already have enough trips use their own factor.',
    },
    fields: {
      baseCentavos: 'Base fare',
      perKmCentavos: 'Per kilometer',
      perMinuteCentavos: 'Per minute',
      minimumCentavos: 'Minimum fare',
      planPriceMxn: 'Price per month',
      paymentInstructions: 'Payment instructions',
      travelTimeFactor: 'Travel-time factor',
    },
    instructionsPlaceholder: 'Bank, CLABE and account name',
    planSummary: '{{price}} per month',
    instructionsMissing: 'payment instructions are missing',
    factorSummary: '{{factor}} times the time without traffic',
    invalidNumber: 'Enter a number from {{min}} to {{max}}, with at most two decimals.',
    discardMessage: 'Your changes have not been saved.',
    savedToast: 'Changes saved.',
  },
});
