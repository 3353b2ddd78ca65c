<resources>
  <string name="open_phone">Abra o Varanda atualizado no celular.</string>
  <string name="save_failed">Não foi possível salvar. Tente de novo.</string>
</resources>
