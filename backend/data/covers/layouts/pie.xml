<g>
  <include part="table"/>
  <first>
    <g if-title="frittata|tortilla|kuku|farinata|eggah|socca|omelet|frico|sfougato|mayai|handvo|kalinti">
      <include part="pan"/>
      <circle r="122" fill="{batter #d08a35 60}"/>
    </g>
    <g>
      <include part="fork"/>
      <include part="plate" main="{tint}"/>
      <ring shape="dot" colour="#dfa456" radius="120" count="34" scale="10" shadow="none"/>
      <circle r="121" fill="#edc07a"/>
    </g>
  </first>
  <first>
    <g if-title="pumpkin pie|potato pie|lime|lemon|chocolate|custard|cream pie|treacle|milk tart|melktert|pecan|bakewell" unless-has="aromatic">
      <first>
        <include if-title="bakewell" part="liquid" main="#eab765" transform="scale(.92)"/>
        <include part="liquid" main="{blend}" transform="scale(.92)"/>
      </first>
      <ring of="nut fruit | citrus chocolate" limit="1" radius="80" count="14" max-extent="17" scale="1.4" angle="90"/>
      <ring of="nut fruit" limit="1" radius="42" count="7" max-extent="17" scale="1.4" angle="90"/>
    </g>
    <g if-has="aromatic leaf vegetable cheese" if-title="(?&lt;!homity )(?&lt;!cheese )\bpie\b|pita\b|pas[qc]ualina|empad|bastilla|scarola|erbazzone|byrek|banitsa|krompirusa">
      <circle r="110" fill="#e8b25e"/>
      <scatter shape="spot" colour="#cf8d3a" count="20" scale="1.8" shadow="none" area="circle 0 0 104"/>
      <path d="M-22 -16L-58 -42M4 -28L10 -72M-28 10L-70 24" stroke="#9a5a22" stroke-width="5"/>
      <path d="M0 0L110 -14A111 111 0 0 1 38 104z" fill="{blend -10}" stroke="#f7dca0" stroke-width="5"/>
      <scatter of="piece" form="cooked" coverage="1.2" max-extent="13" area="polygon 4 2 108 -10 94 58 40 100"/>
    </g>
    <g if-title="\bpie\b|crostata|linzer|pirog|lattice" unless-has="aromatic grated">
      <first>
        <circle if-has="jam" r="108" fill="{jam}"/>
        <circle r="108" fill="{blend -12}"/>
      </first>
      <scatter of="piece" form="cooked" coverage=".9" area="circle 0 0 108"/>
      <repeat at="0 0 30; 0 0 120">
        <path d="M-72 -82V82M-24 -108V108M24 -108V108M72 -82V82" stroke="#cf9044" stroke-width="24"/>
        <path d="M-72 -82V82M-24 -108V108M24 -108V108M72 -82V82" stroke="#f1c882" stroke-width="19"/>
      </repeat>
      <circle r="114" stroke="#e8b66c" stroke-width="16"/>
      <circle r="114" stroke="#cf9044" stroke-width="12" stroke-dasharray="2.5 12" stroke-linecap="butt"/>
    </g>
    <g if-has="fruit" unless-has="aromatic vegetable">
      <circle r="108" fill="{fruit #e9a04a 35 -8}"/>
      <ring of="fruit" limit="2" radius="86" count="24" scale="1.25" max-extent="24" angle="20"/>
      <ring of="fruit" limit="2" radius="54" count="15" scale="1.25" max-extent="24" angle="20"/>
      <ring of="fruit" limit="2" radius="22" count="6" scale="1.2" max-extent="21" angle="20"/>
      <scatter of="nut seed" count="14" area="circle 0 0 96"/>
    </g>
    <g>
      <circle r="109" fill="{batter #f8d877 50}" stroke="#d79a48" stroke-width="3"/>
      <circle if-title="kuku sabzi" r="106" fill="#5f8f3a"/>
      <include if-has="noodle" part="noodle-nest" main="#f2c55e" transform="scale(.92)"/>
      <scatter shape="spot" colour="#d98f3a" count="22" scale="1.6" shadow="none" area="circle 0 0 106"/>
      <scatter of="piece" coverage=".5" coat="#f3cd7a 12" area="circle 0 0 106"/>
      <include part="garnish"/>
      <path d="M112 40L0 0L40 112M0 0L108 -52" stroke="#7a4216" stroke-opacity=".55" stroke-width="3"/>
    </g>
  </first>
</g>
