// How dictionaries shorten things. Lists are split at spaces, and were model-written.

/** Grammar labels. They hold in every language, since a Latin list may be labelled in German. */
export const LABELS = {
  // They spell no word, so a dot or brackets mark them as labels.
  plain: [
    'adj adv conj interj intr intrans irreg masc neut pl plur pron refl sg vt',
    'agg avv cong rifl sost s.m s.f v.tr v.intr',
    'fpl mpl mf nf nm nfpl nmpl n.m n.f prép prnl invar v.t v.i',
    'abl akk indecl indekl konj präp subst 2.F',
    'м.р ж.р ср.р мн.ч ед.ч мн нсв несов прил сущ нареч глаг',
  ],
  inBrackets: ['acc aux colloq dat fem fém gen inf infml nom prep subj vi voc präs prät ugs св'],
  dottedInBrackets: [
    'm f n v a s abbr abrev art coll excl fam fig form hon hum pol imp ind inv irr phr lit loc num part pass perf pp pres',
    'sing tr trans vulg sm sf dep pf impf',
    'м ж с р ч ср ед сов гл нар мест предл разг перен род дат вин твор',
  ],
  characters: ['名 動 形 副 自 他 自動 他動 形動 助 接 代 动 量 介 连 叹'],
  // They join labels, as in "(mit Abl.)".
  links: ['with mit con com avec cum'],
};

/**
 * By language:
 * - `genders`: labels of one or two letters, known even outside brackets, as in "schola f.".
 * - `endings`: what follows a word after a slash or in brackets, as in "bello/a" and "étudiant(e)".
 * - `looseEndings`: endings that spell no word, so that they need no dash, as in "bonus, a, um".
 * - `abbreviations`: what is said for which short forms. The dot is optional unless written here.
 */
export const SHORTHAND = {
  en: {
    endings: 's es ies ren ed ing ly',
    abbreviations: {
      something: 'sth smth sthg s.th s.t.',
      somebody: 'sb smb sby s.b.',
      someone: 's.o s/o',
      oneself: 'o.s.',
      somewhere: 'swh',
      especially: 'esp.',
      usually: 'usu.',
    },
  },
  it: {
    genders: 'm f sm sf',
    endings: 'a e i o he hi ca che chi ga ghe ghi essa ssa trice rice',
    abbreviations: {
      qualcuno: 'qn qcn qno qlcn qlcu qlcno qcno qd',
      qualcosa: 'qc qcs qsa qlc qlco qlcs qlcsa qcsa qcosa q.c.',
    },
  },
  es: {
    genders: 'm f nm nf sm sf',
    endings: 'a as o os s es n da ra na ca ta esa triz se',
    looseEndings: 'ra na ca ta',
    abbreviations: {
      alguien: 'algn alg.',
      'algo, a': 'algo/a',
      usted: 'ud. vd.',
      ustedes: 'uds. vds.',
    },
  },
  fr: {
    genders: 'm f nm nf',
    endings: 'e s es x he ue ne le te ve se ère ière enne ienne elle ette euse ive trice rice aux',
    looseEndings: 'e ve ère euse ive',
    abbreviations: {
      "quelqu'un": 'qqn qn qqun',
      'quelque chose': 'qqch qch qqc qc qqchose',
      'quelque part': 'qqp',
    },
  },
  de: {
    genders: 'm f n',
    endings: 'e r s n m d t en er es em um nen in innen',
    looseEndings: 'e n s en nen',
    abbreviations: {
      jemand: 'jd jmd jem.',
      jemandem: 'jdm jmdm jm. j-m',
      jemanden: 'jdn jmdn jn. j-n',
      jemandes: 'jds jmds j-s',
      etwas: 'etw',
    },
  },
  pt: {
    genders: 'm f sm sf',
    endings: 'a as o os s es ã ãs ães ões ora esa triz',
    abbreviations: { alguém: 'algm alg.', 'alguma coisa': 'alg.c. a.c.' },
  },
  la: {
    genders: 'm f n',
    endings: 'a um ae e i ī is ia ium us ūs ra rum era erum tra trum ris re orum ōrum arum ārum',
    looseEndings: 'a um ae e i ī is ia us ūs orum ōrum arum ārum',
    abbreviations: {
      aliquis: 'alqs',
      aliquid: 'alqd',
      aliquem: 'alqm',
      aliquo: 'alqo',
      aliqua: 'alqa',
      alicui: 'alci',
      alicuius: 'alcs alcis',
    },
  },
  ru: {
    genders: 'м ж ср m f n',
    endings: 'а я о е ы и ая яя ое ее ые ие ой ла ло ли ка ца ница ся сь',
    abbreviations: { '-либо': '-л.', '-нибудь': '-н.' },
  },
  nl: {
    genders: 'm v o',
    endings: 'e n s',
    abbreviations: { iemand: 'iem. iemd' },
  },
};
