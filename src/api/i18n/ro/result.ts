import type { result as english } from '../en/result';
import type { RomanianTranslation } from '../translation';

export const result: RomanianTranslation<typeof english> = {
  title: 'Rezultat',
  sharePdf: 'Trimite ca PDF',
  pdf: 'PDF',
  copy: 'Copiază raportul',
  copied: 'Raportul a fost copiat',
  copyFailed: 'Raportul nu a putut fi copiat. Încercați din nou sau trimiteți-l ca PDF.',
  saved: 'S-a salvat „{{name}}”',
  saveFailed: 'Salvarea nu a reușit. Nu s-a pierdut nimic.',
  editLayers: 'Modifică straturile',
  fix: {
    title: 'Soluție propusă',
    searching: 'Se caută o soluție…',
    more_one: 'Încă {{count}} soluție',
    more_few: 'Încă {{count}} soluții',
    more_other: 'Încă {{count}} de soluții',
    adviceForLayers:
      'Încercați alte materiale sau altă ordine a straturilor, ori consultați un specialist în fizica construcțiilor.',
    adviceForRoom:
      'Niciun strat nu rezolvă problema. Aerisiți, dezumidificați sau încălziți mai mult încăperea.',
    changeRoom: 'Modifică încăperea',
  },
  proposal: {
    apply: 'Aplică',
    tryAsVariant: 'Încearcă o variantă',
    applied: 'Modificarea a fost aplicată',
  },
  profile: {
    title: 'Prin perete',
    roofTitle: 'Prin acoperiș',
    previousMonth: 'Luna anterioară',
    nextMonth: 'Luna următoare',
  },
  waterTitle: 'Apa de-a lungul anului',
  summerMouldNote:
    'Mucegaiul nu are nevoie de condens: {{months}}, umiditatea din straturi ajunge la {{humidity}}.',
  heatLossTerm:
    'Căldura care se pierde prin această suprafață în lunile de încălzire, calculată din transmitanța U și temperaturile lunare. Nu include soarele, infiltrațiile de aer și punțile termice, deci este o estimare.',
  margin: {
    title: 'Marjă de siguranță',
    marginalTitle: 'Îndeplinită la limită',
    searching: 'Se verifică pentru aer mai umed și un an mai rece…',
    assumedLimit:
      'Rezistă până la o umiditate de {{limit}} iarna; pentru această încăpere se presupune {{humidity}}.',
    measuredLimit:
      'Rezistă până la o umiditate de {{limit}} iarna; în această încăpere s-a măsurat {{humidity}}.',
    seasonalLimit:
      'Rezistă până la o umiditate constantă de {{limit}} iarna; pentru această încăpere se presupune că variază între {{min}} și {{max}} în lunile de încălzire.',
    failsAtAnyRh: 'Riscul rămâne și cu aer mai uscat iarna.',
    holds: 'Verdictul se menține și într-un an cu {{difference}} mai rece.',
    staysAtRisk: 'Riscul rămâne și într-un an cu {{difference}} mai rece.',
    changes: 'Într-un an cu {{difference}} mai rece, verdictul ar fi „{{verdict}}”.',
    nearMissTitle: 'Neîndeplinită la limită',
    nearMiss: 'Limita este depășită cu puțin, așa că umiditatea reală din încăpere poate decide.',
    enterHumidity: 'Introdu umiditatea măsurată',
    summerUnchecked: 'Nu se verifică o vară mai caldă sau mai umedă.',
    marginal: 'O mică schimbare de umiditate sau de climă poate aduce un risc.',
  },
  target: {
    none: 'Nestabilită',
    intro: 'Stabiliți o țintă ca să vedeți ce grosime de termoizolație o atinge.',
    chooseReference: 'Alege o valoare de referință',
    references: 'Valori de referință',
    disclaimer:
      'Doar orientativ. Atingerea unei valori de referință nu dovedește respectarea reglementărilor în construcții.',
    custom: 'Sau introduceți propria țintă',
    remove: 'Elimină ținta',
    searching: 'Se caută grosimea…',
    thicken: 'Îngroșați stratul {{material}} la {{thickness}}',
    addedThickness: 'Cu {{thickness}} mai mult decât acum.',
    addedFramedThickness:
      'Cu {{thickness}} mai mult decât acum. Montanții sau căpriorii devin cu tot atât mai adânci.',
    unreachable: 'Nicio grosime practică de termoizolație nu atinge această țintă.',
  },
  monthTabs: { label: 'Coloane', layers: 'Suprafață și apă', air: 'Aer' },
  conditions: 'Climă și încăpere',
  ownClimate: 'Valori climatice proprii',
};
