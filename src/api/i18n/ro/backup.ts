import type { backup as english } from '../en/backup';
import type { RomanianTranslation } from '../translation';

export const backup: RomanianTranslation<typeof english> = {
  error: {
    readFailed: 'Fișierul nu a putut fi citit. Salvați-l pe acest dispozitiv și încercați din nou.',
    empty: 'Fișierul este gol. Copiați-l sau exportați-l din nou.',
    truncated: 'Fișierul este incomplet sau deteriorat. Copiați-l sau exportați-l din nou.',
    foreign:
      'Acest fișier nu este o copie de rezervă Dewline. Alegeți un fișier .json exportat din Dewline. Dacă l-ați editat, salvați-l ca UTF-8.',
    newerVersion:
      'Această copie de rezervă provine dintr-o versiune mai nouă de Dewline. Actualizați aplicația pentru a o importa.',
    tooLarge: 'Fișierul depășește {{megabytes}} MB, dimensiunea maximă pe care o importă Dewline.',
    tooManyWalls:
      'Fișierul conține peste {{wallCount}} de elemente, numărul maxim pe care Dewline îl importă odată.',
    exportTooLarge:
      'O copie de rezervă cuprinde cel mult {{wallCount}} de elemente și {{megabytes}} MB. Exportați separat câteva elemente, ștergeți-le, apoi încercați din nou.',
    duplicateId: 'o intrare anterioară din fișier are același ID.',
    missingMaterial: 'materialul nu se află nici în fișier, nici în această versiune de Dewline.',
    invalidValue: 'o valoare lipsește sau nu este validă.',
    outOfRange: 'valoarea este dincolo de limita de {{limit}}.',
    subject: {
      namedWall: 'Elementul „{{name}}”',
      namedMaterial: 'Materialul „{{name}}”',
      numberedWall: 'Elementul {{number}} din fișier',
      numberedMaterial: 'Materialul {{number}} din fișier',
      layer: 'stratul {{number}}',
    },
    field: {
      name: 'nume',
      layers: 'straturi',
      material: 'material',
      category: 'categorie',
      kind: 'tip',
      thickness: 'grosime',
      lambda: 'conductivitate termică λ',
      mu: 'factor de rezistență la vapori μ',
      sd: 'valoare sd',
      density: 'densitate aparentă',
      framing: 'montanți sau căpriori',
      framingFraction: 'ponderea lemnului',
      framingWidth: 'lățimea montanților',
      framingSpacing: 'distanța dintre montanți',
      location: 'loc',
      latitude: 'latitudine',
      longitude: 'longitudine',
      elevation: 'altitudine',
      climate: 'climă',
      outdoorTemperature: 'temperatură exterioară',
      outdoorHumidity: 'umiditate exterioară',
      room: 'încăpere',
      roomTemperature: 'temperatură interioară',
      measuredHumidity: 'umiditate măsurată',
      uValueTarget: 'valoare U țintă',
      date: 'dată',
    },
  },
};
