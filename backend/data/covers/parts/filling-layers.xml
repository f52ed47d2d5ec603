<!-- A side view of a filling, 200 wide and 56 high. -->
<g>
  <rect x="-94" y="-26" width="188" height="52" rx="18" fill="{blend #d9893a 45 -8}"/>
  <scatter of="protein pulse cheese egg fried_egg | piece" limit="2" coverage="1.5" max-extent="21" scale="1.2" area="rect -102 -8 204 40"/>
  <scatter of="vegetable fruit aromatic" limit="3" coverage="1.3" max-extent="20" scale="1.2" area="rect -102 -30 204 36"/>
  <path if-has="grated" d="M-96 -22H96V-12Q80 -12 76 0T62 -8T20 -8T4 2T-14 -10T-56 -6T-74 -4T-96 -12z" fill="#fbc94a"/>
  <include if-has="leaf" part="leaf-frill" transform="translate(0 -24)"/>
</g>
