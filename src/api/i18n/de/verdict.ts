import type { verdict as english } from '../en/verdict';
import type { Translation } from '../translation';

export const verdict: Translation<typeof english> = {
  name: { Safe: 'Unbedenklich', Acceptable: 'Vertretbar', AtRisk: 'Gefährdet' },
  quoted: '„{{name}}“',
  numbered: '{{name}} (Nr.\u00a0{{number}})',
  lead: {
    city: 'In {{name}}',
    nearCity: 'In der Nähe von {{name}}',
    coordinates: 'Am Standort {{coordinates}}',
    further: 'Außerdem',
  },
  months: {
    all: 'das ganze Jahr über',
    listed: 'im {{months}}',
    run: 'von {{first}} bis {{last}}',
  },
  position: {
    between: 'zwischen den Schichten {{inner}} und {{outer}}',
    inside: 'in der Schicht {{layer}}',
    same: 'dort',
    two: '{{first}} sowie {{second}}',
    several: 'an mehreren Stellen, vor allem {{position}},',
  },
  reason: {
    safe: {
      wall: '{{lead}} ergibt die Berechnung in keinem Monat Tauwasser in dieser Wand, und die Innenoberfläche bleibt warm genug, um Schimmel zu vermeiden.',
      roof: '{{lead}} ergibt die Berechnung in keinem Monat Tauwasser in diesem Dach, und die Innenoberfläche bleibt warm genug, um Schimmel zu vermeiden.',
    },
    water: '{{lead}} fällt {{months}} {{position}} Tauwasser an, {{amount}}.',
    amount: {
      peak: 'bis zu {{water}}',
      rounded: 'etwa {{water}}',
      firstYear: 'im ersten Jahr bis zu {{water}}',
      trace: 'insgesamt {{water}}',
    },
    driesOut: 'Es trocknet bis {{month}} aus',
    staysDamp: 'Es trocknet nie ganz aus, reichert sich aber nicht an',
    withinLimit: '{{drying}}, und die Menge bleibt unter {{limit}}.',
    overLimit: '{{drying}}, doch die Menge liegt über {{limit}}.',
    farOverLimit: '{{drying}}, doch die Menge liegt weit über {{limit}}.',
    inSealedTimber:
      '{{drying}}, doch an beidseitig dicht eingeschlossenem Holz lässt Dewline kein Tauwasser zu.',
    accumulates: 'Im Sommer trocknet es nicht aus: Jedes Jahr kommen {{gain}} hinzu.',
    alsoOverLimit: 'Die Menge liegt zudem über {{limit}}.',
    alsoInSealedTimber: 'An beidseitig dicht eingeschlossenem Holz lässt Dewline kein Tauwasser zu.',
    limit: {
      general: 'dem Dewline-Grenzwert von {{water}}',
      timber: 'dem Dewline-Grenzwert von {{water}} an Holz',
    },
    surfaceMould:
      '{{lead}} kann {{months}} auf der {{surface}} Schimmel wachsen. Sie kühlt auf {{temperature}} ab, und die Luftfeuchte erreicht dort {{humidity}}.',
    innerSurface: 'Innenoberfläche',
    surfacePasses: 'Die Innenoberfläche bleibt warm genug, um Schimmel zu vermeiden.',
    roomTooDamp:
      '{{lead}} ist die Raumluft für jeden Aufbau zu feucht oder zu kalt. Im {{month}} erreicht sie {{humidity}} Luftfeuchte bei {{temperature}}. Ab {{threshold}} kann Schimmel wachsen. Der Raum braucht zuerst trockenere oder wärmere Luft.',
    summerMould:
      '{{lead}} kann {{months}} {{position}} Schimmel wachsen. Die Klimaanlage kühlt diese Stelle, und feuchte Außenluft treibt die Luftfeuchte dort auf {{humidity}}.',
    ownClimate: 'Grundlage sind selbst eingegebene Klimawerte.',
  },
  summary: {
    safe: 'Kein Tauwasser oder Schimmel ermittelt',
    water: 'Bis zu {{water}} Tauwasser',
    trace: 'Tauwasser: {{water}}',
    sealedTimber: 'Tauwasser an eingeschlossenem Holz',
    waterAccumulates: 'Tauwasser reichert sich an',
    surfaceMould: 'Schimmel auf der Innenoberfläche',
    summerMould: 'Verdeckter Schimmel im Sommer',
    mouldAndWater: 'Schimmel und zu viel Tauwasser',
    roomTooDamp: 'Die Raumluft ist zu feucht',
  },
  fix: {
    title: {
      vapourRetarder: 'Dampfbremse einbauen, {{strength}}',
      secondRetarder: 'Zweite Dampfbremse einbauen, zusammen {{strength}}',
      outside: 'Außen dämmen: {{material}}, {{thickness}}',
      inside: 'Innen dämmen: {{material}}, {{thickness}}',
      barrierRemoval: '{{material}} entfernen',
      thinnerInsulation: '{{material}} auf {{thickness}} verringern',
    },
    retarderClass: '{{permeance}} (US-Klasse {{retarderClass}})',
    position: {
      alone: 'Anstelle der bisherigen Schichten',
      behind: 'Hinter der Schicht {{inner}}',
      between: 'Zwischen den Schichten {{inner}} und {{outer}}',
      roomSide: 'Raumseitig auf der Schicht {{outer}}',
      outerSide: 'Außen auf der Schicht {{inner}}',
    },
    sealed: '{{position}}, an allen Stößen dicht verklebt',
    keepsSheets: 'Die neue Bahn hat {{strength}} und wirkt zusammen mit {{sheets}}; nichts davon entfernen.',
    blocksDrying: 'Die Schicht {{material}} kann dann nicht mehr zum Raum hin trocknen.',
    replaces: 'Ersetzt die zuvor übernommene Lösung.',
    alsoAdds: 'Zusätzlich: {{layers}}.',
    barrierRemoval: 'Diese Schicht staut im Sommer Feuchte auf der klimatisierten Seite.',
    thinnerInsulation: 'Die Wand dahinter bleibt wärmer und kann weiter zum Raum hin trocknen.',
    goal: {
      weakest: 'Der geringste Widerstand, der ausreicht.',
      thinnest: 'Die geringste Dicke, die ausreicht.',
      safeVerdict: 'Stark genug, dass gar kein Tauwasser anfällt.',
      lowUValue: 'Senkt den U-Wert auf {{uValue}}.',
    },
    none: 'Keine einfache Lösung gefunden',
    passesUpTo:
      'Das Bauteil hält die Grenzwerte ein, wenn die Raumluftfeuchte im Winter höchstens {{humidity}} beträgt.',
  },
  note: {
    capillaryActive:
      'Die Schicht {{name}} ist kapillaraktiv und leitet Tauwasser ab. Das rechnet dieses Verfahren nicht mit; das Risiko durch Tauwasser ist wahrscheinlich geringer. Klarheit bringt eine hygrothermische Simulation (EN 15026), oft vom Hersteller.',
    insideInsulation:
      'Innendämmung: Schlagregen, Balkenköpfe, Laibungen und Luftundichtheiten werden nicht geprüft.',
    sealedTimber: 'Holz ist beidseitig dicht eingeschlossen: Wird es nass, kann es nicht trocknen.',
    waterRunOff: 'Auf einer Folie oder Bahn sammeln sich mehr als {{water}}; das Wasser kann dort ablaufen.',
    airConditioned:
      'In Monaten über {{outdoorTemperature}} wird ein klimatisierter Raum mit {{humidity}} Luftfeuchte angenommen.',
  },
  omission: {
    title: 'Was diese Prüfung nicht erfasst',
    rain: 'Regen, der von außen eindringt',
    airLeakage: 'Feuchte Luft, die durch Fugen und Ritzen strömt',
    builtInMoisture: 'Baufeuchte aus Putz, Beton oder Holz',
    sun: 'Sonne, die trocknet, aber auch Dampf nach innen treiben kann',
    thermalBridges: 'Ecken, Stahlständer und andere Wärmebrücken',
    ground: 'Erdberührte Wände',
    unheatedRooms: 'Unbeheizte Räume',
  },
  figures: {
    air: 'Ruhende Luft',
    ventilatedAir: 'Zur Außenluft offen',
    framing: '{{fraction}}\u00a0Holzanteil',
  },
  term: {
    sd: 'Der sd-Wert gibt in Metern ruhender Luft an, wie stark eine Schicht Dampf bremst: je höher, desto dichter.',
    mu: 'μ gibt an, wievielmal stärker ein Material Dampf bremst als ruhende Luft: je höher, desto dichter.',
    lambda: 'λ gibt an, wie gut ein Material Wärme leitet: je niedriger, desto besser dämmt es.',
    uValue:
      'Der U-Wert ist der Wärmeverlust je Quadratmeter und Grad Unterschied: je niedriger, desto besser.',
    fRsi: 'fRsi gibt an, wie warm die Innenoberfläche bleibt, von 0 (so kalt wie außen) bis 1 (so warm wie der Raum).',
  },
  usTerm: {
    sd: 'Der Wert in perm gibt an, wie leicht Dampf durch eine Schicht dringt: je niedriger, desto dichter.',
    mu: 'Der Wert in perm-in gibt an, wie leicht Dampf durch einen Zoll Material dringt: je niedriger, desto dichter.',
    lambda: 'R pro Zoll gibt an, wie gut ein Zoll Material dämmt: je höher, desto besser.',
    uValue:
      'Der U-Wert ist der Wärmeverlust je Quadratfuß und Grad, also 1 geteilt durch R: je niedriger, desto besser.',
  },
};
