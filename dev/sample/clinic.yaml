# A made-up clinic with sample prices. To open a real one, copy this file, change it, and run:
#   npm run clinic -- apply clinic.yaml --dry-run

clinic:
  name: Andante
  phone: (518) 555-0100
  zone: America/New_York
  # When coordinators answer, in the clinic's zone. Add more after a comma: Sat 9am-1pm
  chat hours: Mon-Fri 8am-6pm

# Where in-person visits take place. A location has the clinic's zone unless it names its own.
locations:
  - name: Alder House
    address: 48 Alder Row, Fernhill, NY
  - name: Millpond
    address: 7 Millpond Way, Larkfield, CA
    zone: America/Los_Angeles

# All 24 of Andante's services. Leave one out, or add "offered: no", to stop offering it.
# The minimum age is 13 unless it is set.
services:
  - { name: Well-woman+ exam, price: $120, length: 60 min }
  - { name: Birth control, price: $75, length: 45 min }
  - { name: Period care, price: $75, length: 45 min }
  - { name: UTI treatment, price: $45, length: 30 min }
  - { name: STI testing and treatment, price: $60, length: 30 min }
  - { name: Vaginal health, price: $65, length: 30 min }
  - { name: Yeast infection treatment, price: $45, length: 30 min }
  - { name: Sexual health care, price: $75, length: 45 min }
  - { name: Endometriosis care, price: $95, length: 60 min }
  - { name: PCOS care, price: $85, length: 45 min }
  - { name: General life stressors, price: $70, length: 45 min }
  - { name: Anxiety and depression, price: $90, length: 60 min }
  - { name: Eating disorders, price: $90, length: 60 min }
  - { name: Gender identity, price: $90, length: 60 min }
  - { name: Relationships, price: $70, length: 45 min }
  - { name: Sexual trauma, price: $90, length: 60 min }
  - { name: Body image, price: $70, length: 45 min }
  - { name: ADHD, price: $110, length: 60 min }
  - { name: Nutrition education, price: $65, length: 45 min }
  - { name: Exercise recommendations, price: $45, length: 30 min }
  - { name: Physical assessments, price: $80, length: 45 min }
  - { name: Weight counseling, price: $65, length: 45 min, minimum age: 18 }
  - { name: Sleep management, price: $65, length: 45 min }
  - { name: Nutrition and movement plans, price: $85, length: 60 min }

# Each person is known by their email. Whoever is left out loses access.
# A role is provider, coordinator or editor. Providers set their own hours in the app.
staff:
  - name: Dr. Amara Okafor
    email: okafor@example.com
    role: provider
    pronouns: she/her
    # Used where there is little room. The full name by default.
    short name: Dr. Okafor
    title: Gynecologist
    # Services, or whole categories: Gynecology, Mental health, Healthy living.
    services: Gynecology
    locations: Alder House
    # Members must be in one of these states during a virtual visit.
    licensed in: NY, NJ, CT, MA
    # Only prescribers decide refills. No by default.
    prescribes: yes
    # A first bio. From then on the provider edits it in the app.
    bio: I have spent twelve years caring for people with painful periods and pelvic pain. We talk first, and nothing happens until you say so.

  - name: Sam Reyes, NP
    email: reyes@example.com
    role: provider
    pronouns: they/them
    short name: Sam Reyes
    title: Nurse practitioner
    services: Well-woman+ exam, Birth control, UTI, STI, Vaginal health, Yeast infection, Sexual health, Physical assessments
    locations: Alder House
    licensed in: NY, NJ, PA, FL, TX
    prescribes: yes
    bio: I focus on birth control and sexual health for people of every gender. No question is too small or too awkward.

  - name: Dr. Maja Lindqvist
    email: lindqvist@example.com
    role: provider
    pronouns: she/her
    short name: Dr. Lindqvist
    title: Gynecologist
    # The zone of their virtual hours. The clinic's by default.
    zone: America/Los_Angeles
    services: Gynecology
    locations: Millpond
    licensed in: CA, OR, WA, NY
    prescribes: yes
    bio: I work mostly with PCOS and endometriosis. Bring your notes, because I like to hear the whole story.

  - name: Linh Tran, CNM
    email: tran@example.com
    role: provider
    pronouns: she/her
    short name: Linh Tran
    title: Nurse-midwife
    zone: America/Los_Angeles
    services: Well-woman+ exam, Birth control, Period care, UTI, STI, Yeast infection, Physical assessments
    locations: Millpond
    licensed in: CA, NV, AZ
    prescribes: yes
    bio: Many of my visits are someone’s first. I explain each step and go at your speed.

  - name: Leila Haddad
    email: haddad@example.com
    role: provider
    pronouns: she/her
    title: Counselor
    services: General life stressors, Anxiety and depression, Eating disorders, Gender identity, Relationships, Sexual trauma, Body image
    locations: Alder House
    licensed in: NY, NJ, CT
    bio: I help with anxiety, body image and recovery after trauma. You choose what we talk about, and when.

  - name: Dr. Jordan Brooks
    email: brooks@example.com
    role: provider
    pronouns: he/they
    short name: Dr. Brooks
    title: Psychiatrist
    zone: America/Los_Angeles
    services: Anxiety and depression, ADHD, Gender identity, Eating disorders, General life stressors
    locations: Millpond
    licensed in: CA, WA, NY, IL, TX
    prescribes: yes
    bio: I see teens and young adults about mood, attention and identity. Medicine is one option, never the only one.

  - name: Elena Navarro, RD
    email: navarro@example.com
    role: provider
    pronouns: she/her
    short name: Elena Navarro
    title: Dietitian
    services: Nutrition education, Weight counseling, Nutrition and movement plans
    locations: Alder House
    licensed in: NY, NJ, CA, FL
    bio: I start from the food you already like and can afford. There is no weighing unless you ask.

  - name: Dr. Funmi Adeyemi
    email: adeyemi@example.com
    role: provider
    pronouns: she/her
    short name: Dr. Adeyemi
    title: Family physician
    services: Healthy living
    locations: Alder House
    licensed in: NY, MA, CA, GA
    prescribes: yes
    bio: I look after sleep, movement and everyday health, one small change at a time.

  - name: Tess Marlow
    email: tess@example.com
    role: coordinator
    pronouns: she/her

  - name: Omar Siddiqui
    email: omar@example.com
    role: coordinator
    pronouns: he/him

  - name: Ines Calder
    email: ines@example.com
    role: editor
    pronouns: she/her
