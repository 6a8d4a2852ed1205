import type { GuideId } from '@/domain/guides';

import type { Guide } from './Guide';

export const ENGLISH_GUIDES: Record<GuideId, Guide> = {
  bristolScale: {
    title: 'The Bristol scale',
    summary: 'What the seven types tell you',
    keyPoints: [
      'Form says more about the pace of your gut than how often you go.',
      'From three times a day to three times a week is the usual range.',
      'A change from your own pattern matters more than one entry.',
    ],
    body: `
## Why form matters

The seven types in Lagom are based on the Bristol Stool Form Scale. They run from hard pellets to liquid. Hard stool has usually moved slowly through the colon, and loose stool quickly. In a study of 66 volunteers, form followed that travel time more closely than the number of visits did.

## Four groups

- **Hard, types 1–2.** The colon has been slow.
- **Typical, types 3–4.** Type 4 is the usual form for about half of adults.
- **Soft, type 5.** Not a problem in itself. Researchers often count types 3 to 5 as normal.
- **Loose, types 6–7.** The colon has been quick.

## What is usual?

More than many people think. When healthy adults kept a diary for a week, 98% went between three times a day and three times a week. About three in four of their stools were normal in form. The rest were split fairly evenly between hard and loose.

Over a third of them sometimes had to hurry. Nearly half sometimes strained, or did not feel finished. Some of each belongs to an ordinary life.

## When you are unsure

People pick the right type about four times in five. The hardest to tell apart are 2 from 3, and 5 from 6. Choose the closest and move on. One doubtful entry hardly changes a month of trends.

The scale describes form and nothing else. It cannot tell you why something has changed, and a typical form does not rule out a problem. Blood, black stool, fever or severe pain needs care whatever the type.
`,
    tryThis:
      'Log every movement for two weeks without changing anything. That gives you your own baseline to compare with.',
    sources:
      'Lewis and Heaton (1997); the Popcol study (2010); Alimentary Pharmacology & Therapeutics (2016); Peng and colleagues (2022).',
  },
  fibre: {
    title: 'Fibre',
    summary: 'How much, and how to get there',
    keyPoints: [
      'Advice for adults lies between 25 and 35 grams a day.',
      'Add a little at a time, and drink with it.',
      'Fibre helps some people, but can make severe constipation worse.',
    ],
    body: `
## How much is enough?

The European Food Safety Authority considers 25 grams a day enough for normal bowel function. The NHS advises 30 grams. The Nordic recommendations follow how much you eat, which works out at about 25 to 35 grams.

Most of us get less. Adults in the UK average about 20 grams, so the gap is often just one or two good portions.

## Where to find it

These amounts are approximate.

- **White beans, cooked,** half a cup: 10 g
- **Kidney beans, cooked,** half a cup: 6 g
- **A pear** with its peel: 5.5 g
- **An apple** with its peel: 4.5 g
- **Raspberries,** half a cup: 4 g
- **Green peas, cooked,** half a cup: 4 g
- **Stewed prunes,** half a cup: 4 g
- **A baked potato** with its skin: 3.5 g

On a food label, “source of fibre” means at least 3 grams per 100 grams. “High fibre” means at least 6.

## Go slowly

A sudden jump often brings gas, bloating and cramps. Spread the increase over a few weeks and drink enough as you go. If your belly protests, stay at that level for a while before you add more.

You do not need to weigh anything. In Day context, count the meals that had a good source of fibre. Stool mostly reflects the last one to three days, so give a change time to show.

## When more is not better

Fibre is not the answer for everyone. Many people with severe constipation feel worse with more of it. If that is you, or if you have been given a special diet, ask a clinician before you add any.

Contact care right away if constipation comes with blood, vomiting, fever, constant pain or weight loss.
`,
    tryThis:
      'Pick one food from the list and have it every day this week. If that feels fine, add a second next week.',
    sources:
      'European Food Safety Authority; NHS Tayside; Nordic Nutrition Recommendations 2023; NIDDK; Müller-Lissner and colleagues (2005).',
  },
  hydration: {
    title: 'Hydration',
    summary: 'What drinking can do',
    keyPoints: [
      'Six to eight drinks a day suit most adults. Tea, coffee and milk count.',
      'Extra fluid helps most if you drink little, or are eating more fibre.',
      'If you have been told to limit fluids, that advice comes first.',
    ],
    body: `
## How much to drink

The NHS suggests six to eight cups or glasses of fluid a day. Pale yellow urine is a good sign that you are getting enough. You need more in hot weather, during illness or long exercise, and when pregnant or breastfeeding.

You may have seen higher figures. The European Food Safety Authority gives 2 litres a day for women and 2.5 for men, but that includes the water in food. In Lagom, one glass is 250 ml.

## With hard stools

Water alone is no cure. A review found no evidence that extra fluid treats constipation unless the person is dehydrated.

Together with fibre it can do more. In one trial, 117 adults with constipation ate 25 grams of fibre a day. Those who drank about two litres, as mineral water, went more often and used fewer laxatives than those who drank about one.

## With loose stools

Now you are losing fluid, and replacing it matters. Drink plenty, in small sips if you feel sick. Skip fruit juice and fizzy drinks, and eat when you feel able. A pharmacy can offer a rehydration solution.

Early signs of dehydration are:

- thirst or a dry mouth
- dark, strong-smelling urine, or peeing less often
- dizziness or tiredness

Contact care today if fluids will not stay down or these signs do not ease. Confusion, fainting or marked drowsiness is an emergency.

## Who should not just drink more

If you have heart or kidney disease, or have been told to limit fluids, follow your care team’s advice. It applies before anything in this app.
`,
    tryThis:
      'Have a drink with every meal for a week, and record your water in Day context each evening.',
    sources:
      'NHS; European Food Safety Authority; Müller-Lissner and colleagues (2005); Anti and colleagues (1998); EBSCO Health Library.',
  },
  routine: {
    title: 'Routine',
    summary: 'Timing, posture and habits',
    keyPoints: [
      'The colon speeds up after a meal, so after breakfast is a good time.',
      'Go when you feel the urge, rather than putting it off.',
      'Raising your feet can mean less straining.',
    ],
    body: `
## Use the timing you already have

When a meal stretches the stomach, the colon speeds up within minutes. An urge within about half an hour of eating is normal. You can work with that by trying 15 to 20 minutes after breakfast.

When the urge comes at another time, go then. Putting it off can make you constipated. And there is no need to go every day: many healthy people do not.

## Sit so that it is easier

1. Put your feet on a steady footstool, with your knees above your hips.
2. Lean forward and rest your elbows on your knees.
3. Keep your back straight and let your belly out.
4. Keep breathing, instead of pushing on a held breath.

In a study of 52 healthy volunteers, a footstool meant less straining, fuller emptying and shorter visits. They rated this themselves, so the evidence is modest, but it costs little to try.

If nothing happens in about five minutes, get up and try another time. Leave the phone alone while you sit, and log afterwards.

## Move a little

Across nine trials with 680 people, walking and similar activity eased constipation. The trials had weaknesses, so the size of the effect is uncertain.

## What about coffee?

About three in ten young adults in one survey said that coffee brings an urge. In those people, the lower colon reacted within four minutes, and to decaf too. If you wonder about yourself, add coffee as a personal input and see what Trends finds.

## When routine is not enough

Book an appointment if self-care does not help or constipation lasts three weeks. Seek care at once if you have belly pain, vomit or cannot pass wind.
`,
    tryThis:
      'For one week, set aside five quiet minutes after breakfast, with something steady under your feet.',
    sources:
      'Kent Community Health NHS; StatPearls; Modi and colleagues (2019); Gao and colleagues (2019); Brown and colleagues (1990); NIDDK.',
  },
  stress: {
    title: 'Stress and your gut',
    summary: 'Why nerves reach the belly',
    keyPoints: [
      'The gut and the brain send signals both ways.',
      'Stress and symptoms can feed each other. Neither is your fault.',
      'Slow breathing is simple to try, though the evidence is early.',
    ],
    body: `
## A two-way connection

Nerves carry messages from the brain to the gut and back again. Under stress, the stomach tends to slow down while the colon speeds up. That is one reason a tense morning can end in a hurried visit.

It runs the other way too. When more than 200 people with irritable bowel syndrome kept diaries for four weeks, stress and symptoms seemed to feed each other. Neither simply caused the other. If the two line up in your log, read it as a pattern, not a cause.

## Slow breathing

In a pilot trial, 85 people with irritable bowel syndrome and constipation were studied. Those who practised slow breathing, four seconds in and six seconds out, had fewer symptoms and went more often after six weeks.

They practised for half an hour at a time, and the trial was small. A few minutes may do less, but it is an easy way to begin.

## Sleep

In a small study of women with irritable bowel syndrome, a poor night was followed by more belly pain, anxiety and tiredness the next day. Other gut symptoms did not change. That study looked at how well people slept. Lagom records how long, so use the day note for a restless night.

## Periods

Gut symptoms around a period are common. Among 156 healthy women, nearly three in four had at least one before or during theirs, and about one in four had diarrhoea. Recording period days helps you tell this apart from stress.

## Do not put everything down to stress

Blood, black stool, fever, weight loss or being woken by symptoms needs a clinician, however stressful life is. So does a change that lasts three weeks.
`,
    tryThis:
      'Sit comfortably. Breathe in for four seconds and out for six, without forcing it. Keep going for three to five minutes.',
    sources:
      'Blanchard and colleagues (2008); Liu and colleagues (2022); Buchanan and colleagues (2014); Bernstein and colleagues (2014); NHS.',
  },
  whenToSeeDoctor: {
    title: 'When to see a doctor',
    summary: 'Signs worth a call',
    keyPoints: [
      'Severe pain, heavy bleeding or fainting is an emergency.',
      'Black stool, bloody diarrhoea or fever needs care today.',
      'Any blood, or a change lasting three weeks, deserves an appointment.',
    ],
    body: `
## Call local emergency services

- Sudden or severe belly pain
- Heavy bleeding, bleeding that will not stop, or clots
- Fainting, confusion or other signs of severe dehydration
- Vomit that is bloody or looks like coffee grounds
- Black or bloody stool with belly pain, dizziness or weakness
- Black, tarry stool with cramping
- Belly pain with no stool and no wind

## Contact care today

- Black, tarry or dark red stool
- Red blood with loose stools, hard stools or cramping
- Fever with bowel symptoms
- Constipation with vomiting, constant pain or weight loss
- Fluids that will not stay down, or dehydration that does not ease

## Book an appointment within days

- Any other red blood
- Weight loss that you cannot explain
- Being woken by diarrhoea or belly pain
- Constipation or a changed habit for three weeks
- Diarrhoea that is no better after two days

With diarrhoea, make contact the same day if it has lasted over a week or follows antibiotics, or if you are pregnant, elderly or have a long-term illness.

## Do not explain it away

A small amount of blood on one occasion is seldom serious, but only an examination can tell. Iron, beetroot and blueberries can colour stool, and still you cannot be sure by looking. Tell the clinician what you have eaten and taken. Do not stop a prescribed medicine on your own.

Where guidance differs, these lists lean towards caution. If something worries you and is not listed, seek care anyway.

## Make the visit count

Memory is a poor record. In one study, what patients said in clinic often differed from their own two-week diaries. Bring your log, say when the change began, and mention any bowel cancer in your family.
`,
    tryThis:
      'Before a planned visit, open Trends and tap Report. The first page gives a clinician the picture in about a minute.',
    sources: 'NHS; Mayo Clinic; NIDDK; Viss, Region Stockholm; Läkartidningen (2018).',
  },
};
