import type { backup as english } from '../en/backup';
import type { RomanianTranslation } from '../translation';

export const backup: RomanianTranslation<typeof english> = {
  title: 'Copie de rezervă',
  lastBackup: 'Ultima copie: {{date}}',
  noBackup: 'Nicio copie încă',
  noCloud:
    'Elementele se află doar pe acest dispozitiv. Nu există nicio copie în cloud, deci păstrați o copie de rezervă în altă parte.',
  wallCount_one: '{{number}} element',
  wallCount_few: '{{number}} elemente',
  wallCount_other: '{{number}} de elemente',
  materialCount_one: '{{number}} material propriu',
  materialCount_few: '{{number}} materiale proprii',
  materialCount_other: '{{number}} de materiale proprii',
  export: {
    all: 'Exportă totul',
    allTitle: 'Exportați {{records}}?',
    allCoordinates:
      'Fișierul conține coordonatele exacte ale elementelor. Păstrați-l acolo unde îl pot deschide doar persoane de încredere.',
    unreadable_one: '{{number}} înregistrare nu poate fi citită și lipsește din fișier.',
    unreadable_few: '{{number}} înregistrări nu pot fi citite și lipsesc din fișier.',
    unreadable_other: '{{number}} de înregistrări nu pot fi citite și lipsesc din fișier.',
    wallTitle: 'Exportați „{{name}}”?',
    wallCoordinates:
      'Fișierul conține coordonatele exacte ale elementului, straturile lui și materialele proprii folosite. Oricine îl primește poate vedea unde se află elementul.',
    wallHint: 'Un singur element se exportă din meniul său din listă.',
    confirm: 'Exportă fișierul',
    outcome: {
      title: 'Ați salvat sau ați trimis fișierul?',
      message: 'Dewline nu poate verifica acest lucru. Data ultimei copii se schimbă doar dacă confirmați.',
      yes: 'Da',
      no: 'Nu',
    },
    emptyTitle: 'Încă nu este nimic de exportat',
    emptyMessage: 'Creați mai întâi un element sau un material propriu.',
    done: 'Copia de rezervă a fost exportată',
    dateNotSaved: 'Copia de rezervă a fost exportată, dar data ei nu a putut fi salvată.',
    failed: 'Nu s-a exportat nimic',
  },
  import: {
    title: 'Import',
    intro:
      'Adăugați elemente dintr-o copie de rezervă sau de la un coleg. Vedeți mai întâi ce se adaugă și nimic nu este suprascris.',
    choose: 'Alege un fișier',
    checking: 'Se verifică fișierul',
    action: { add: 'Noi', copy: 'Duplicate', skip: 'Omise' },
    explanation: {
      add: 'Încă nu sunt pe acest dispozitiv.',
      copy: 'Acestea diferă de versiunea de pe acest dispozitiv. Le păstrați pe amândouă.',
      skip: 'Sunt deja pe acest dispozitiv, neschimbate.',
    },
    ownMaterial: 'Material propriu',
    confirm: 'Adaugă {{records}}',
    adding: 'Se adaugă…',
    nothingNew: 'Tot ce conține acest fișier se află deja pe dispozitiv.',
    noRecords: 'Acest fișier nu conține elemente sau materiale.',
    done: 'Ați adăugat {{records}}',
    doneNotListed: 'Ați adăugat {{records}}. Reporniți Dewline pentru a actualiza lista.',
    failed: 'Nu s-a importat nimic',
  },
  error: {
    unwrittenEdits:
      'Ultimele modificări nu sunt încă salvate. Eliberați spațiu de stocare, apoi încercați din nou.',
    databaseReadFailed:
      'Elementele de pe acest dispozitiv nu au putut fi citite. Reporniți Dewline și încercați din nou.',
    databaseWriteFailed:
      'Importul nu a putut fi salvat. Eliberați spațiu de stocare, apoi încercați din nou.',
    shareFailed:
      'Fișierul nu a putut fi creat sau trimis. Verificați spațiul de stocare liber și încercați din nou.',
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
