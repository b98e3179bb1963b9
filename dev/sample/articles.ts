import type { ArticleTopic } from '@andante/contract/articles';
import type { ServiceId } from '@andante/contract/services';
import type { SampleName } from './sample';

export interface SampleArticle {
  topic: ArticleTopic;
  title: string;
  author: SampleName;
  serviceId: ServiceId | null;
  body: string;
  comments: [by: SampleName, text: string][];
}

/** Newest first. Model-written, and not reviewed by a clinician. */
export const SAMPLE_ARTICLES: SampleArticle[] = [
  {
    topic: 'periods',
    title: 'When is period pain too much?',
    author: 'okafor',
    serviceId: 'period-care',
    body: `Some cramping is common. Pain that keeps you from school, work or sleep deserves a closer look, and you don’t have to prove it’s bad enough.
## What often helps
Cramps come from the uterus tightening to shed its lining. They tend to be strongest for the first day or two.
- **Heat** on your lower belly or back
- **Ibuprofen or naproxen**, if they are safe for you, taken as the label says when the pain begins
- **Gentle movement**, such as a walk

## When to book a visit
Come and talk if those don’t help, if the pain is getting worse, or if it hurts between periods, during sex or when you use the bathroom. Causes such as endometriosis and fibroids can be treated.
> **Go to an emergency room** for sudden or severe belly pain, or for pain or bleeding when you could be pregnant.`,
    comments: [
      ['priya', 'I thought this was just normal.'],
      [
        'noa',
        'Writing down my worst days before the visit helped me explain it.',
      ],
      [
        'jules',
        'Trans guy here. Thank you for writing this in a way that includes me.',
      ],
    ],
  },
  {
    topic: 'mental_health',
    title: 'A softer start to a new year',
    author: 'haddad',
    serviceId: 'life-stressors',
    body: `You don’t need to become someone new in January. If last year was hard, getting through it counts.
## Try something smaller
1. Choose one thing that you want more of, such as rest or company.
2. Shrink it until it fits a bad day: one text to a friend, or five minutes outside.
3. When you miss a day, talk to yourself as you would to that friend.

## If it feels heavier than that
Feeling low or losing interest in things on most days for two weeks can be a sign of depression. It is common, and treatment helps.
> If you are thinking about suicide or hurting yourself, call or text [988](tel:988) at any hour.`,
    comments: [['camille', '“Fits a bad day” is going on my fridge.']],
  },
  {
    topic: 'nutrition',
    title: 'Iron-rich meals for less',
    author: 'navarro',
    serviceId: 'nutrition-education',
    body: `If you have periods, you lose some iron with each one. Many of the foods that replace it are among the cheapest in the store.
## Pair it with vitamin C
Your body takes in more iron from plants when vitamin C is in the same meal, and less when tea or coffee is.

| Start with | Add |
|---|---|
| Lentils | Canned tomatoes |
| Black beans | Bell peppers |
| Tofu | Frozen broccoli |
| Fortified cereal | An orange |

## Before you try pills
Feeling tired, dizzy or short of breath is a reason to ask for a blood test. Too much iron is harmful, so check with a provider first, and keep supplements away from children.`,
    comments: [
      ['dee', 'I had no idea about coffee. Moving mine to mid-morning.'],
      ['ari', 'Red lentils cook in 15 minutes, for anyone short on time.'],
    ],
  },
  {
    topic: 'sex_ed',
    title: 'Talking about STI tests',
    author: 'reyes',
    serviceId: 'sti',
    body: `Many sexually transmitted infections (STIs) cause no symptoms, so a test is the only way to know. Asking a partner about it is ordinary care, not an accusation.
## Words to borrow
- “I get tested before anyone new. Want to go together?”
- “My last test was in the fall. When was yours?”

## What testing is like
It is usually a urine sample, a swab that you can do yourself, or a little blood. Some infections take weeks to show up, so ask whether to test again later. Many STIs can be cured, and the rest can be managed.
> If you may have been exposed to HIV in the last 72 hours, go to urgent care or an emergency room now and ask for PEP, a medicine that can prevent it.`,
    comments: [['robin', 'I used the first line, and it went fine.']],
  },
  {
    topic: 'exercise',
    title: 'Ten minutes counts',
    author: 'adeyemi',
    serviceId: 'exercise',
    body: `US guidelines suggest 150 minutes of moderate activity a week for adults, and an hour a day for teens. If that feels far away, start where you are: any amount is better than none.
## Find your pace
Moderate means that you can talk but not sing. Walking, wheeling, dancing and carrying groceries all count.
## Make it easy to repeat
Tie ten minutes to something that you already do, such as lunch. Add a little when it starts to feel easy.
> Stop and call 911 if you have chest pain, faint, or can’t catch your breath.`,
    comments: [['dee', 'Kitchen dancing is now official. Thank you.']],
  },
  {
    topic: 'periods',
    title: 'What counts as a heavy period?',
    author: 'lindqvist',
    serviceId: 'period-care',
    body: `It is hard to judge your own flow when it’s the only one you know. These are reasons to book a visit:
- Bleeding for more than seven days
- Needing a new pad or tampon in under two hours
- Clots the size of a quarter or larger
- Feeling drained of energy

## What to bring
Note the dates of your last three periods and how often you changed products. A blood test can check for low iron, and several treatments can make periods lighter.
> **Go to an emergency room** if you soak a pad or tampon every hour for two hours. Call 911 if you are also dizzy, weak or short of breath.`,
    comments: [['camille', 'I wish I had read this at 15.']],
  },
  {
    topic: 'mental_health',
    title: 'What happens in a first counseling visit',
    author: 'brooks',
    serviceId: 'anxiety-depression',
    body: `A first visit is mostly getting to know each other. “I’m not sure where to start” is a good way to start.
## What we might ask
We ask what brought you in, how you are sleeping and eating, and whether you feel safe. You can say “not today” to any question.
## What you can ask us
- What stays private, and what doesn’t?
- Have you worked with people like me?
- How will we know that it’s helping?

Privacy has limits when someone is in danger, and the rules for people under 18 differ by state. If the fit isn’t right, it’s fine to ask for someone else.`,
    comments: [['ari', 'Knowing I could skip a question got me in the door.']],
  },
  {
    topic: 'nutrition',
    title: 'Eating enough on busy days',
    author: 'navarro',
    serviceId: 'nutrition-education',
    body: `Long gaps without food can leave you foggy, irritable and very hungry by night. Many people feel steadier when they eat every three or four hours.
## No cooking needed
Put something starchy or sweet beside some protein:
- Toast and peanut butter
- Yogurt and a banana
- Crackers and hummus

Frozen and canned foods count. If eating brings guilt or fear, or feels out of control, you deserve support at any size.`,
    comments: [['priya', 'Needed this for exam week.']],
  },
  {
    topic: 'exercise',
    title: 'Getting stronger without a gym',
    author: 'adeyemi',
    serviceId: null,
    body: `Working your muscles on two days a week supports your bones and makes daily life easier. A chair and a wall are enough.
## One round
1. Stand up from a chair and sit down slowly.
2. Do push-ups against a wall.
3. Lie on your back with your knees bent, and lift your hips.

Aim for 8 to 12 of each, keep breathing, and rest a day before the next time. Mild soreness is common at first. Sharp pain is a reason to stop, and so is feeling dizzy.`,
    comments: [['jules', 'Three weeks in, and the stairs feel different.']],
  },
  {
    topic: 'sex_ed',
    title: 'Consent is a conversation',
    author: 'tran',
    serviceId: 'sexual-health',
    body: `Consent is a clear yes that is freely given. Silence isn’t a yes, and neither is giving in to pressure. Someone who is asleep, or too drunk or high to decide, can’t give it.
## You can change your mind
A yes to one thing isn’t a yes to another, even in a long relationship.
- “Is this still okay?”
- “I like you, and I want to stop here.”

> If something happened that you didn’t agree to, it wasn’t your fault. The RAINN hotline answers at any hour: [800-656-4673](tel:8006564673).`,
    comments: [['kit', 'Clearer than anything we got in school.']],
  },
];
