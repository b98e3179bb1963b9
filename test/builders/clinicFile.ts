export const CLINIC_FILE = `clinic:
  name: Fernhill Health
  phone: 518-555-0100
  zone: America/New_York
  chat hours: Mon-Fri 8am-6pm
locations:
  - name: Alder House
    address: 48 Alder Row, Fernhill, NY
services:
  - name: Birth control
    price: $75
    length: 45 min
staff:
  - name: Tess Marlow
    email: tess@clinic.invalid
    role: coordinator
  - name: Dr. Amara Okafor
    email: okafor@clinic.invalid
    role: provider
    title: Gynecologist
    services: Birth control
    locations: Alder House
    licensed in: NY
    prescribes: yes
`;
