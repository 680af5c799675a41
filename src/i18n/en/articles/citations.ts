import type { Citation } from '../../ArticleContent';

export const CITATIONS = {
  audiogramSymbols: {
    title: 'The audiogram and its symbols',
    publisher: 'medlogicai.org',
    url: 'https://audiology.medlogicai.org/audiometry/audiogram/',
  },
  audiologyGuide: {
    title: 'Understanding audiological information',
    publisher: 'Gallaudet University',
    url: 'http://www.gallaudet.edu/clerc_center/information_and_resources/info_to_go/educate_children_(3_to_21)/resources_for_mainstream_programs/understanding_hearing_loss/understanding_audiological_information.html',
  },
  betahistineTrial: {
    title: 'A trial of betahistine against placebo',
    publisher: 'Abstract at OmicsDI',
    url: 'https://omicsdi.org/dataset/biostudies-literature/S-EPMC4721211',
  },
  clinicalSummary: {
    title: 'Ménière’s disease: treatment and driving',
    publisher: 'Guideline Genius',
    url: 'https://www.guidelinegenius.com/menieres-disease',
  },
  cochraneDiet: {
    title: 'Restricting salt, caffeine and alcohol in Ménière’s disease',
    publisher: 'Cochrane review, 2018',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC6516805',
  },
  cochraneLifestyle: {
    title: 'Benefits and risks of lifestyle and dietary changes',
    publisher: 'Cochrane plain-language summary',
    url: 'https://www.cochrane.org/CD015244/ENT_what-are-benefits-and-risks-different-lifestyle-and-dietary-changes-menieres-disease',
  },
  criteria: {
    title: 'Diagnostic criteria for Ménière’s disease',
    publisher: 'Bárány Society, 2015',
    url: 'https://epub.ub.uni-muenchen.de/50597/',
  },
  criteriaSummary: {
    title: 'The diagnostic criteria, explained',
    publisher: 'Hearing Health Matters, 2016',
    url: 'https://hearinghealthmatters.org/dizziness-depot/2016/menieres-disease-diagnostic-criteria/',
  },
  dropAttacks: {
    title: 'Drop attacks in Ménière’s disease',
    publisher: 'Systematic review and meta-analysis',
    url: 'https://www.vinayamanchaiah.com/pubs/vestibular-drop-attacks-in-menieres-disease-a-systematic-review-and-meta-analysis-of-frequency-correlates-and-consequences/',
  },
  emergencyCalls: {
    title: 'When to call an ambulance',
    publisher: 'Scottish Ambulance Service',
    url: 'http://www.scottishambulance.com/Calling999/WhenToCall999.aspx',
  },
  fdaSodium: {
    title: 'Reducing sodium with the Nutrition Facts label',
    publisher: 'US Food and Drug Administration',
    url: 'http://www.multivu.com/mnr/65492-u-s-fda-reduce-sodium-intake-by-using-the-nutrition-facts-label',
  },
  gentamicin: {
    title: 'Gentamicin injections for Ménière’s disease',
    publisher: 'PubMed Central',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC4518874',
  },
  guideline: {
    title: 'Summary of the 2020 US guideline',
    publisher: 'Medscape',
    url: 'https://emedicine.medscape.com/article/1159069-guidelines',
  },
  guidelineHearing: {
    title: 'The 2020 US guideline on hearing care',
    publisher: 'American Speech-Language-Hearing Association',
    url: 'https://apps.asha.org/EvidenceMaps/Articles/ArticleSummary/56d2e4ba-6213-4bd6-a5b0-e12f7a5d9cda',
  },
  hearingChange: {
    title: 'Classifying hearing in Ménière’s disease (in Spanish)',
    publisher: 'Otorrinoweb',
    url: 'https://otorrinoweb.com/temas/o%C3%ADdo/190-t202/5770-202o08-clasificacion-y-estadiaje-de-la-enfermedad-de-meniere.html',
  },
  lowSaltDiet: {
    title: 'Eating a low-salt diet',
    publisher: 'Krames patient guide',
    url: 'https://www.yourcareeverywhere.com/article/krames/en/article/health-research/diseases-and-conditions/treating-menieres-disease-eating-a-low-salt-diet.html',
  },
  managingAttacks: {
    title: 'Managing Ménière’s',
    publisher: 'Hearing Health Matters, 2015',
    url: 'http://hearinghealthmatters.org/hearingviews/2015/managing-menieres/',
  },
  msdManual: {
    title: 'Ménière disease',
    publisher: 'MSD Manual, professional edition',
    url: 'https://www.msdmanuals.com/uk/professional/ear-nose-and-throat-disorders/inner-ear-disorders/meniere-disease',
  },
  nhs: {
    title: 'Ménière’s disease',
    publisher: 'NHS Limelight Health Hub',
    url: 'https://limelighthealthhub.nhs.uk/health-a-to-z/menieres-disease/',
  },
  nidcd: {
    title: 'Ménière’s disease fact sheet',
    publisher: 'US National Institutes of Health, copy at DocsLib',
    url: 'https://docslib.org/doc/7649648/m%C3%A9ni%C3%A8res-disease',
  },
  pressureChange: {
    title: 'Atmospheric pressure and onset of episodes',
    publisher: 'Gürkov and others, 2016',
    url: 'https://pmc.ncbi.nlm.nih.gov/articles/PMC4838262',
  },
  saltSubstitutes: {
    title: 'Why potassium chloride is not always a safe salt substitute',
    publisher: 'The People’s Pharmacy',
    url: 'https://peoplespharmacy.com/articles/why-potassium-chloride-is-not-always-a-safe-salt-substitute',
  },
  stress: {
    title: 'Stress, unusual events and Ménière’s symptoms',
    publisher: 'Yeo and others, 2018',
    url: 'https://journals.lww.com/otology-neurotology/Abstract/2018/01000/Stress_and_Unusual_Events_Exacerbate_Symptoms_in.17.aspx',
  },
  stroke: {
    title: 'Signs of stroke',
    publisher: 'Ohio Department of Health',
    url: 'https://odh.ohio.gov/wps/wcm/connect/gov/ohio+content+english/odh/know-our-programs/stroke/',
  },
  suddenHearingLoss: {
    title: 'Sudden hearing loss',
    publisher: 'Northwestern University',
    url: 'https://sudden-hearing-loss.northwestern.edu/sample-page',
  },
  weatherUk: {
    title: 'The weather and Ménière’s disease',
    publisher: 'Schmidt and others, 2017, copy of the abstract',
    url: 'https://menieresandme.blog/2019/08/30/the-weather-and-menieres-disease-a-longitudinal-analysis-in-the-uk/',
  },
  whoSalt: {
    title: 'Current advice on salt',
    publisher: 'WHO Collaborating Centre on salt reduction',
    url: 'https://whoccsaltreduction.org/current-recommendations',
  },
} satisfies Record<string, Citation>;
