import type { ServiceId } from '../../services';

/** What people type when they mean each service, as phrases between commas. Its name counts too. */
export const SERVICE_WORDS: Record<ServiceId, string> = {
  'well-woman-exam':
    'annual, yearly, checkup, check up, pap, smear, hpv, hpv test, cervix, cervical screening, gynecologist, first visit, pelvic exam, breast, breast exam, breast lump, chest lump, mammogram, well woman, wellness',
  'birth-control':
    'contraception, contraceptive, bc, birthcontrol, pill, patch, ring, nuvaring, shot, depo, iud, coil, mirena, paragard, strings, implant, nexplanon, condom, diaphragm, prevent pregnancy',
  'period-care':
    'period, cramps, heavy, heavy period, painful period, late period, missed period, irregular, irregular period, spotting, bleeding, clots, cycle, pms, pmdd, tampon, fibroids, bloating, pregnancy test, menopause, perimenopause, hot flashes',
  uti: 'uti, burning, pee, burning pee, painful pee, blood pee, smelly pee, peeing a lot, bladder, bladder infection, urinary tract infection, cystitis',
  sti: 'sti, std, test, rapid test, sexually transmitted, chlamydia, gonorrhea, herpes, hiv, syphilis, trich, warts, hpv, sores, blisters, unprotected sex',
  'vaginal-health':
    'vagina, vulva, labia, discharge, smell, fishy, bv, bacterial vaginosis, itchy, burning, burning vagina, dry, dryness, bump, lump, sores, rash, ingrown hair, down there',
  'yeast-infection':
    'yeast, yeast infection, thrush, candida, itchy, cottage cheese, thick discharge, white discharge, monistat, diflucan, fluconazole',
  'sexual-health':
    'sex, painful sex, bleeding sex, libido, sex drive, desire, arousal, orgasm, vaginismus, pelvic floor, prep, hiv prep, safer sex',
  endometriosis:
    'endo, endometriosis, adenomyosis, pelvic pain, belly pain, cramps, awful cramps, painful period, painful sex, painful poop',
  pcos: 'pcos, pmos, polycystic, ovary, cyst, facial hair, chin hair, hair loss, acne, hormones, irregular period',
  'life-stressors':
    'stress, burnout, burned out, grief, overwhelmed, school, work, lonely, therapy, therapist, counseling, counselor, mental health, talk to someone',
  'anxiety-depression':
    'anxiety, depression, panic, worry, sad, numb, crying, hopeless, mood, postpartum, antidepressants, psychiatrist, therapy, therapist, counseling, mental health, suicide, self harm',
  'eating-disorders':
    'anorexia, bulimia, binge, binge eating, purge, not eating, restricting, arfid',
  'gender-identity':
    'gender, trans, transgender, nonbinary, non binary, dysphoria, questioning, coming out, queer, lgbtq, pronouns',
  relationships:
    'partner, boyfriend, girlfriend, family, parents, friends, dating, toxic, breakup, break up, boundaries, divorce',
  'sexual-trauma':
    'trauma, assault, sexual assault, rape, abuse, ptsd, flashbacks, molested',
  'body-image':
    'hate my body, self esteem, confidence, dysmorphia, ugly, appearance',
  adhd: 'add, focus, cant focus, attention, concentrate, procrastination, distracted, forgetful',
  'nutrition-education':
    'nutrition, nutritionist, diet, dietitian, food, healthy eating, vegan, vegetarian, iron, vitamins, supplements',
  exercise:
    'exercise, workout, work out, fitness, strength, gym, running, yoga',
  'physical-assessment':
    'physical, sports form, school form, blood pressure, vaccines, checkup',
  'weight-counseling':
    'weight, lose weight, weight loss, gain weight, glp 1, glp1, ozempic, wegovy',
  sleep: 'sleep, asleep, insomnia, tired, fatigue, exhausted, snoring',
  'nutrition-movement-plan': 'meal plan, meal prep, routine, habits, lifestyle',
};

/** Each line is read as one word, in the phrases and in what is typed. */
export const SAME_WORDS = [
  'burning burn burns burned sting stings stinging',
  'pee peeing wee urine urinate urinating urination urinary',
  'pain pains painful hurt hurts hurting ache aches',
  'itchy itch itches itching',
  'smell smells smelly odor',
  'period periods menstrual menstruation',
  'cramps cramp cramping',
  'bleeding bleed bleeds blood',
  'vagina vaginal',
  'belly stomach tummy abdomen abdominal',
  'pelvic pelvis',
  'breast boob',
  'gynecologist gynecology gyno gyn obgyn',
  'test tested testing',
  'pregnant pregnancy',
  'stress stressed stressful',
  'anxiety anxious',
  'depression depressed',
  'worry worried worrying',
  'sleep sleeping',
  'eating eat eaten',
  'binge bingeing binging',
  'purge purging',
  'suicide suicidal',
  'kill killing',
  'harm harming',
  'cant cannot',
  'sexual sexually',
  'overdose overdosed',
  'rape raped',
  'assault assaulted',
  'abuse abused abusive',
  'hit hits',
  'broke broken ripped split slipped',
  'exposed exposure',
  'faint fainted fainting',
  'breathe breathing breath',
  'swollen swelling',
  'vomiting vomit',
  'soaking soaked',
  'dizzy dizziness',
];

/** Words that say nothing about the need, and are never taken for a typo of one that does. */
export const FILLER_WORDS =
  'a about after am an and appointment at be been can cant care could do doctor feel feeling for get getting have having health help how i im in is it its keep like lot me might my need never of on or really should so some the there think to treatment very visit want what when where while why with would';
