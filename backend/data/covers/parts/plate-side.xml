<!-- The starch and vegetables on the left half of a plate. -->
<g>
  <first>
    <g if-has="mash">
      <path d="M-112 -30C-116 -80 -60 -118 -16 -100C24 -86 16 -30 -10 -4C-44 24 -108 16 -112 -30" fill="{mash +20}" stroke="{mash -8}" stroke-width="3"/>
      <path d="M-92 -30Q-84 -80 -32 -82M-70 -24Q-70 -60 -36 -58Q-18 -46 -40 -32" stroke="{mash -7}" stroke-width="5"/>
    </g>
    <include if-has="grain" if-title="with.*rice" part="grain-bed" main="{grain}" transform="translate(-50 -44) scale(.54)"/>
    <scatter if-title="chips|fries|frites" shape="chip" colour="#f5d070" accent="#d99a3a" coverage="1.2" scale="1.2" area="circle -50 -44 66"/>
    <scatter if-food="potato" shape="new-potato" colour="#f7df94" accent="#d9ab5a" coverage="1" area="circle -50 -44 62"/>
    <scatter if-title="with .*lentils" of="pulse" coverage="1.3" area="circle -54 -40 58"/>
    <scatter of="accompaniment | vegetable leaf | citrus" limit="2" coverage="1.1" area="circle -54 -40 58"/>
  </first>
  <first>
    <scatter if-food="potato" if-has="accompaniment" unless-title="potato" of="accompaniment" limit="2" coverage="1" max-extent="22" area="circle -62 56 44"/>
    <scatter of="leaf | citrus | herb" limit="2" coverage="1" max-extent="22" area="circle -62 56 44"/>
  </first>
</g>
