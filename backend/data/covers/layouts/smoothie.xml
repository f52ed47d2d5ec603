<g>
  <include part="table"/>
  <background>
    <circle r="140" fill="{tint +35}"/>
  </background>
  <ellipse cx="6" cy="126" rx="70" ry="13" fill="#2b2118" fill-opacity=".12"/>
  <path d="M-68 -96L-52 118Q0 138 52 118L68 -96z" fill="#f6fbfc" stroke="#d5e2e6" stroke-width="2"/>
  <ellipse cy="-96" rx="68" ry="19" fill="#eaf3f5" stroke="#d5e2e6" stroke-width="2"/>
  <path d="M-62 -78L-48 108Q0 125 48 108L62 -78z" fill="{blend}"/>
  <path d="M38 -78L28 114Q40 112 48 108L62 -78z" fill="{blend -8}"/>
  <ellipse cy="-78" rx="62" ry="17" fill="{blend +28}"/>
  <scatter shape="dot" colour="{blend -20}" count="36" shadow="none" area="polygon -54 -54 54 -54 44 106 -44 106"/>
  <scatter if-food="tapioca-pearls" shape="pea" colour="#3f2216" count="26" scale="1.3" shadow="none" area="rect -48 60 96 54"/>
  <path d="M16 -78L34 -136" stroke="{glaze}" stroke-width="10"/>
  <path d="M16 -78L34 -136" stroke="#fff" stroke-width="10" stroke-dasharray="7 10" stroke-linecap="butt" stroke-opacity=".85"/>
  <path d="M-47 -46L-38 84" stroke="#fff" stroke-opacity=".4" stroke-width="8"/>
  <scatter of="seed oat nut chocolate herb" limit="2" count="10" max-extent="8" area="ellipse -8 -79 44 13"/>
  <row of="fruit | citrus" limit="1" line="-62 -98 -62 -98" count="1" scale="1.8" max-extent="30" angle="-25"/>
  <repeat at="-104 98; 106 94">
    <scatter of="fruit vegetable leaf | nut dried_fruit chocolate citrus herb" limit="3" coverage=".9" scale="1.5" max-extent="30" area="ellipse 0 0 54 44"/>
  </repeat>
</g>
